import type { ModelDevice, Outcome } from '../ModelDevice';
import type { RandomInput } from '../RandomInput';

export interface ModelAction {
  /** The relative frequency among the available actions. */
  weight: number;
  /** What the action can apply to. It is unavailable when the list is empty. */
  listTargets: (device: ModelDevice) => readonly unknown[];
  perform: (
    device: ModelDevice,
    random: RandomInput,
    target,
  ) => Promise<Outcome>;
}

export type ModelActions = Record<string, ModelAction>;

/** The targets of an action that applies to no row. */
export function allowIf(isAvailable: boolean) {
  return isAvailable ? [null] : [];
}

export function allowAlways() {
  return allowIf(true);
}
