import type { ShareSession } from '../../model/shareSession';
import type { ShareFailure, SharePhase, ShareStatus } from './shareStatus';

export type ShareEvent =
  | { type: 'startRequested' }
  | { type: 'retryRequested' }
  | { type: 'stopRequested' }
  | { type: 'enteredBackground' }
  | { type: 'enteredForeground' }
  | { type: 'addressFound'; ip: string }
  | { type: 'addressMissing' }
  | { type: 'documentsMissing' }
  | { type: 'documentsFound' }
  | { type: 'documentsCleared' }
  | { type: 'serverStarted'; port: number }
  | { type: 'preparationFailed'; failure: ShareFailure }
  | { type: 'refreshFailed' }
  | { type: 'serverCrashed' };

type PhaseKind = SharePhase['kind'];

/** The phases that the Wi-Fi address can end. Binding fails on every port once it is gone. */
export const NETWORK_PHASES: readonly PhaseKind[] = [
  'checkingNetwork',
  'preparing',
  'serving',
  'noWifi',
  'noPort',
];

const SESSION_STATES: Record<PhaseKind, ShareSession['state']> = {
  idle: 'idle',
  empty: 'idle',
  paused: 'idle',
  checkingNetwork: 'checkingNetwork',
  preparing: 'checkingNetwork',
  serving: 'serving',
  noWifi: 'noWifi',
  noSpace: 'error',
  tooLarge: 'error',
  zipFailed: 'error',
  noPort: 'error',
  serverCrashed: 'error',
  stopped: 'stopped',
};

/** Every lifecycle transition. Returns null if `event` has no effect in `phase`. */
export function getNextPhase(phase: SharePhase, event: ShareEvent): SharePhase | null {
  const isIn = (...kinds: PhaseKind[]) => kinds.includes(phase.kind);
  const hasFailed = SESSION_STATES[phase.kind] === 'error';

  switch (event.type) {
    case 'startRequested':
      return isIn('idle') ? { kind: 'checkingNetwork' } : null;
    case 'retryRequested':
      return hasFailed || isIn('noWifi') ? { kind: 'checkingNetwork' } : null;
    case 'stopRequested':
      return { kind: 'stopped', reason: 'requested' };
    case 'enteredBackground':
      return isIn('paused', 'stopped') ? null : { kind: 'paused' };
    case 'enteredForeground':
      return isIn('paused') ? { kind: 'checkingNetwork' } : null;
    case 'addressFound': {
      const isNew = 'ip' in phase ? phase.ip !== event.ip : isIn('checkingNetwork', 'noWifi');
      return isNew ? { kind: 'preparing', ip: event.ip } : null;
    }
    case 'addressMissing':
      return isIn(...NETWORK_PHASES) && !isIn('noWifi') ? { kind: 'noWifi' } : null;
    case 'documentsMissing':
      return isIn('checkingNetwork') ? { kind: 'empty' } : null;
    case 'documentsFound':
      return isIn('empty') ? { kind: 'checkingNetwork' } : null;
    case 'documentsCleared':
      return isIn('stopped') ? null : { kind: 'stopped', reason: 'cleared' };
    case 'serverStarted':
      return phase.kind === 'preparing' ? { ...phase, kind: 'serving', port: event.port } : null;
    case 'preparationFailed':
      return isIn('preparing') ? event.failure : null;
    case 'refreshFailed':
      return phase.kind === 'serving' ? { kind: 'preparing', ip: phase.ip } : null;
    case 'serverCrashed':
      return isIn('serving') ? { kind: 'serverCrashed' } : null;
  }
}

/** The status fields that follow from `phase`. `port` keeps its last value when not serving. */
export function getPhaseStatus(phase: SharePhase): Partial<ShareStatus> {
  return {
    phase,
    state: SESSION_STATES[phase.kind],
    ip: 'ip' in phase ? phase.ip : null,
    zipProgress: 0,
    ...(phase.kind === 'serving' && { port: phase.port }),
  };
}
