import { inject, signal, type Signal } from '@angular/core';
import { DeviceStorage, type StorageKey } from '../device/storage.ts';

interface StoredSignal<Value> {
  value: Signal<Value>;
  set: (value: Value) => void;
}

/** A value that is written to the device at once, as a phone may close the app at any time. */
export function storedSignal<Value>(key: StorageKey, initial: Value): StoredSignal<Value> {
  const storage = inject(DeviceStorage);
  const value = signal(storage.get<Value>(key) ?? initial);
  return {
    value,
    set(next) {
      value.set(next);
      const isInitial = JSON.stringify(next) === JSON.stringify(initial);
      void (isInitial ? storage.remove(key) : storage.set(key, next));
    },
  };
}
