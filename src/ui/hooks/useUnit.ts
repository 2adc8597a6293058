import { useStore } from 'zustand';
import type { PressureUnit } from '../../domain/model';
import { useServices } from './useServices';

export function useUnit(): PressureUnit {
  return useStore(useServices().settings.store, (state) => state.settings.unit);
}
