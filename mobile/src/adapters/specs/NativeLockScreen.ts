import { TurboModuleRegistry, type TurboModule } from 'react-native';

type Display = {
  /** Milliseconds since 1970. */
  countsFrom: number;
  heldSeconds?: number;
  title?: string;
  subtitle?: string;
};

/** Codegen reads this file, and requires its name, `Spec` and the default export. */
export interface Spec extends TurboModule {
  start(display: Display): Promise<void>;
  stop(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('LockScreen');
