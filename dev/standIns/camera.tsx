import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, Shutter } from '@/services/camera';
import { SAMPLE_PHOTO } from './photoFiles';

export function createCameraStandIn({ shutter }: { shutter: Shutter }): Camera {
  return {
    Viewfinder({ onReady }) {
      useEffect(() => onReady(shutter), [onReady]);
      return <Image source={SAMPLE_PHOTO} style={StyleSheet.absoluteFill} />;
    },
  };
}
