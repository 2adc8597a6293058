import { useEffect, useRef, type ComponentType } from 'react';
import { useStore } from 'zustand';
import type { CameraPreviewProps, CapturedImage } from '../../src/ports/Camera';
import { createCanvasContext } from '../browser/canvas';
import type { SimulatorStore } from '../simulator/simulatorStore';
import { drawCameraFrame } from './cameraScene';

const CAPTURE_LONG_EDGE_PX = 2400;

export function createFakeCameraPreview(store: SimulatorStore): ComponentType<CameraPreviewProps> {
  /** Like a real camera, it delivers the image after the tap has been painted, and larger than the preview. */
  async function captureFrame(canvas: HTMLCanvasElement): Promise<CapturedImage> {
    const viewSize = { width: canvas.clientWidth, height: canvas.clientHeight };
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    const scale = CAPTURE_LONG_EDGE_PX / Math.max(viewSize.width, viewSize.height);
    const context = createCanvasContext(viewSize.width * scale, viewSize.height * scale);
    drawCameraFrame(context, viewSize, store.getState().cameraScene);
    const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
    return { uri: URL.createObjectURL(jpeg), width: context.canvas.width, height: context.canvas.height };
  }

  return function FakeCameraPreview({ isTorchOn, onStatusChange }) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const scene = useStore(store, (state) => state.cameraScene);
    const isDenied = useStore(store, (state) => state.isCameraDenied);

    useEffect(() => {
      const captureImage = (): Promise<CapturedImage> => captureFrame(canvasRef.current!);
      onStatusChange(isDenied ? { type: 'permissionDenied' } : { type: 'ready', captureImage });
    }, [isDenied, onStatusChange]);

    useEffect(() => {
      const canvas = canvasRef.current!;
      // A ResizeObserver also reports the initial size.
      const observer = new ResizeObserver(() => {
        const viewSize = { width: canvas.clientWidth, height: canvas.clientHeight };
        canvas.width = viewSize.width * devicePixelRatio;
        canvas.height = viewSize.height * devicePixelRatio;
        if (viewSize.width > 0) drawCameraFrame(canvas.getContext('2d')!, viewSize, scene);
      });
      observer.observe(canvas);
      return () => observer.disconnect();
    }, [scene]);

    const filter = isTorchOn ? 'brightness(1.15)' : undefined;
    return <canvas ref={canvasRef} aria-hidden hidden={isDenied} className="dev-camera" style={{ filter }} />;
  };
}
