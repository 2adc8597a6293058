import type { GaugeModel } from './GaugeModel';
import { TE_M5600 } from './teM5600';
import { TESTO_549I } from './testo549i';

const GAUGE_MODELS: readonly GaugeModel[] = [TE_M5600, TESTO_549I];

export function findModelByAdvertisedName(advertisedName: string): GaugeModel | undefined {
  return GAUGE_MODELS.find((model) => advertisedName.startsWith(model.namePrefix));
}

export function findModelByModelName(modelName: string): GaugeModel | undefined {
  return GAUGE_MODELS.find((model) => model.modelName === modelName);
}
