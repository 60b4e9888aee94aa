import '@/libs/device/entry';
