import type { Memory } from '../stand-ins/device';

/** Session storage makes each browser tab a phone of its own; the name parts the phones in one tab. */
export function memoryOf(phoneName: string): Memory {
  return {
    get: (key) => sessionStorage.getItem(`${phoneName}:${key}`),
    set: (key, value) => sessionStorage.setItem(`${phoneName}:${key}`, value),
    delete: (key) => sessionStorage.removeItem(`${phoneName}:${key}`),
  };
}
