import { Capacitor } from '@capacitor/core';

export const platform = Capacitor.getPlatform() as 'web' | 'ios' | 'android';
export const isNative = platform !== 'web';
