import { useEffect, useRef, type ComponentType } from 'react';
import { useStore } from 'zustand';
import type { CameraPreviewProps, CapturedImage } from '../../src/ports/Camera';
import type { SimulatorStore } from '../simulator/simulatorStore';
import { drawCameraFrame } from './cameraScene';

export function createFakeCameraPreview(store: SimulatorStore): ComponentType<CameraPreviewProps> {
  async function captureFrame(canvas: HTMLCanvasElement): Promise<CapturedImage> {
    drawCameraFrame(canvas, store.getState().cameraScene);
    return { uri: canvas.toDataURL('image/jpeg', 0.95), width: canvas.width, height: canvas.height };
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
      const observer = new ResizeObserver(() => drawCameraFrame(canvas, scene));
      observer.observe(canvas);
      return () => observer.disconnect();
    }, [scene]);

    const filter = isTorchOn ? 'brightness(1.15)' : undefined;
    return <canvas ref={canvasRef} aria-hidden hidden={isDenied} className="dev-camera" style={{ filter }} />;
  };
}
