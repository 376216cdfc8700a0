import type { ScenarioData } from '../support/scenario-data';
import type { ChangeLedger } from './change-ledger';
import type { HubCluster } from './hub-cluster';
import type { Tally } from './tally';

export interface SoakContext {
  seed: number;
  cluster: HubCluster;
  /** Each has its own forest owner, partners and hauliers. The hauliers work for every owner. */
  regions: ScenarioData[];
  ledger: ChangeLedger;
  faultCounts: Tally;
  injectsFaults: boolean;
  jpeg: Uint8Array;
}
