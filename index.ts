import '@/libs/device/start-at-home';
import 'expo-router/entry';
