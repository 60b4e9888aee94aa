// expo-camera and expo-image-manipulator. Bitmaps are only sizes, and are counted until released.
import { randomUUID } from 'node:crypto';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Component } from 'react';
import { Platform, View } from 'react-native';

import { jpegOfSize } from '../disk-folder';
import { device } from './device';
import { decodedSize } from './fake-decoder';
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
const sizeOfFile = (path) => savedSizes.get(identityOf(path)) ?? decodedSize(path);

/** It lasts through a move. A removed file's inode alone would pass to the next file. */
function identityOf(path) {
  const { ino, mtimeMs } = statSync(path);
  return `${ino} ${mtimeMs}`;
}

/** iOS rounds the box of a turned picture down, and Android to the nearest pixel. */
function turnedSize({ width, height }, degrees) {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(radians)), Math.abs(Math.sin(radians))];
  const whole = Platform.OS === 'ios' ? Math.floor : Math.round;
  return { width: whole(width * cos + height * sin), height: whole(width * sin + height * cos) };
}

/** Android refuses a rectangle that sticks out. iOS mostly returns the part that is inside. */
function croppedSize(size, { originX, originY, width, height }) {
  const side = (start, length, limit) => {
    if (start > limit || length > limit) throw new Error('Invalid crop options');
    if (Platform.OS === 'ios') {
      const inside = Math.min(limit, Math.ceil(start + length)) - Math.max(0, Math.floor(start));
      if (!(inside > 0)) throw new Error('Cropping the image has failed');
      return inside;
    }
    const [from, kept] = [Math.trunc(start), Math.trunc(length)];
    if (!(from >= 0 && kept > 0 && from + kept <= limit)) {
      throw new Error('x + width must be <= bitmap.width()');
    }
    return kept;
  };
  return { width: side(originX, width, size.width), height: side(originY, height, size.height) };
}

function manipulate(source) {
  const isFile = typeof source === 'string';
  if (!isFile && !device.heldBitmaps.has(source)) throw new Error('The picture was released');
  // As on a phone, a bad file or a bad step fails only when it is rendered.
  const steps = [];
  const resizes = [];

  const context = held({
    resize(size) {
      resizes.push(size);
      steps.push(() => size);
    },
    rotate: (degrees) => void steps.push((size) => turnedSize(size, degrees)),
    crop: (rect) => void steps.push((size) => croppedSize(size, rect)),
    async renderAsync() {
      await new Promise(setImmediate);
      if (!device.heldBitmaps.has(context)) throw new Error('The context was released');
      const loaded = isFile ? sizeOfFile(pathOf(source)) : source;
      if (!loaded) throw new Error('Could not load the image');
      const { width, height } = steps.reduce((size, step) => step(size), loaded);
      const image = held({
        width,
        height,
        async saveAsync(options) {
          if (!device.heldBitmaps.has(image)) throw new Error('The image was released');
          const path = join(device.container, 'cache', `${randomUUID()}.jpg`);
          writeFileSync(path, device.nextJpeg ?? jpegOfSize(3000));
          savedSizes.set(identityOf(path), { width, height });
          device.encodings.push({ ...options, width, height, resizes });
          return { uri: `file://${path}`, width, height };
        },
      });
      return image;
    },
  });
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
