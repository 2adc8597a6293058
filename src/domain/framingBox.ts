type Size = { width: number; height: number };
type Rectangle = Size & { x: number; y: number };

const BOX_WIDTH_SHARE = 0.8;
const MAX_BOX_HEIGHT_SHARE = 0.5;
const MIN_BOX_ASPECT_RATIO = 2;

/** The centred box in which the user frames the meter number, in the coordinates of the preview. */
export function getFramingBox(viewSize: Size): Rectangle {
  const width = viewSize.width * BOX_WIDTH_SHARE;
  const height = Math.min(viewSize.height * MAX_BOX_HEIGHT_SHARE, width / MIN_BOX_ASPECT_RATIO);
  return { x: (viewSize.width - width) / 2, y: (viewSize.height - height) / 2, width, height };
}

/** The framing box in whole image pixels, for a preview that centres the image and scales it to cover the view. */
export function getImageRegion(viewSize: Size, imageSize: Size): Rectangle {
  const box = getFramingBox(viewSize);
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  const width = Math.max(Math.round(box.width / scale), 1);
  const height = Math.max(Math.round(box.height / scale), 1);
  return {
    x: Math.floor((imageSize.width - width) / 2),
    y: Math.floor((imageSize.height - height) / 2),
    width,
    height,
  };
}
