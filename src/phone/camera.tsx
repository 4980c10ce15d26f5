import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '@/services/camera';

const JPEG_QUALITY = 0.85;

function Viewfinder({ onReady, onError }: ViewfinderProps) {
  const view = useRef<CameraView>(null);

  async function shutter() {
    const photo = await view.current?.takePictureAsync({
      quality: JPEG_QUALITY,
      shutterSound: false,
      exif: false,
    });
    if (!photo) throw new Error('The viewfinder has closed.');
    return photo.uri;
  }

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="front"
      mode="picture"
      onCameraReady={() => onReady(shutter)}
      onMountError={onError}
    />
  );
}

export const camera: Camera = { Viewfinder };
