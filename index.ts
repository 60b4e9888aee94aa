import '@/libs/device/back-button';
import 'expo-router/entry';
