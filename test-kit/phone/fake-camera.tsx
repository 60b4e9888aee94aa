// expo-camera and expo-image-manipulator. Bitmaps are only sizes, and are counted until released.
import { randomUUID } from 'node:crypto';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Component } from 'react';
import { Platform, View } from 'react-native';

import { jpegOfSize } from '../disk-folder';
import { device } from './device';
import { pathOf } from './fake-storage';

function held(fields) {
  const object = { ...fields, release: () => device.heldBitmaps.delete(object) };
  device.heldBitmaps.add(object);
  return object;
}

class CameraView extends Component {
  componentDidMount() {
    const { onCameraReady, onMountError } = this.props;
    const state = device.cameraState;
    setImmediate(() => {
      if (state === 'busy') onMountError({ message: 'Camera could not be started' });
      else if (state === 'missing' && Platform.OS === 'android') {
        onMountError({ message: 'Camera could not be started: No available camera can be found' });
      } else if (state !== 'silent') onCameraReady();
    });
  }
  getAvailableLensesAsync = async () => (device.cameraState === 'missing' ? [] : ['Back Camera']);
  async takePictureAsync(options) {
    device.shots.push(options);
    await new Promise((resolve) => setTimeout(resolve, 20));
    return held(device.sensor);
  }
  render() {
    return <View testID="camera-view" {...this.props} />;
  }
}

export const camera = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: async () => device.permission,
    async requestCameraPermissionsAsync() {
      device.permissionRequests += 1;
      return device.permission;
    },
  },
};

const savedSizes = new Map();

function manipulate(source) {
  const isFile = typeof source === 'string';
  if (!isFile && !device.heldBitmaps.has(source)) throw new Error('The picture was released');
  let { width, height } = isFile ? savedSizes.get(statSync(pathOf(source)).ino) : source;
  const resizes = [];

  async function saveAsync(options) {
    const path = join(device.container, 'cache', `${randomUUID()}.jpg`);
    writeFileSync(path, device.nextJpeg ?? jpegOfSize(3000));
    savedSizes.set(statSync(path).ino, { width, height });
    device.encodings.push({ ...options, width, height, resizes });
    return { uri: `file://${path}`, width, height };
  }
  return held({
    resize(size) {
      resizes.push(size);
      ({ width, height } = size);
    },
    rotate: () => ([width, height] = [height, width]),
    renderAsync: async () => held({ width, height, saveAsync }),
  });
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
