import type { ChangeOfKind, LatLng, Location } from '@stammweg/domain';
import { useState } from 'react';
import type { MapRoute } from '../../src/device/screen-adapters';

type RouteKind = MapRoute['kind'];

export interface RouteDraft {
  /** The route that `addPoint`, `clearPath` and `undoEdit` act on. */
  activeKind: RouteKind;
  paths: Record<RouteKind, LatLng[]>;
  /** An untouched path is undefined, so that saving keeps what somebody else drew meanwhile. */
  changedPaths: Pick<ChangeOfKind<'saveRoutes'>, 'approachPath' | 'exitPath'>;
  hasChanges: boolean;
  canUndo: boolean;
  setActiveKind: (kind: RouteKind) => void;
  addPoint: (position: LatLng) => void;
  clearPath: () => void;
  undoEdit: () => void;
}

/** Edits the routes of `site`, each with its own undo history. */
export function useRouteDraft(site: Location): RouteDraft {
  const [activeKind, setActiveKind] = useState<RouteKind>('approach');
  const [histories, setHistories] = useState<Record<RouteKind, LatLng[][]>>({ approach: [], exit: [] });
  const approachPath = histories.approach.at(-1);
  const exitPath = histories.exit.at(-1);

  function updateHistory(update: (history: LatLng[][]) => LatLng[][]): void {
    setHistories((current) => ({ ...current, [activeKind]: update(current[activeKind]) }));
  }

  function addPoint(position: LatLng): void {
    updateHistory((history) => {
      const currentPath = history.at(-1) ?? site[`${activeKind}Path`];
      return [...history, [...currentPath, position]];
    });
  }

  return {
    activeKind,
    paths: { approach: approachPath ?? site.approachPath, exit: exitPath ?? site.exitPath },
    changedPaths: { approachPath, exitPath },
    hasChanges: Boolean(approachPath ?? exitPath),
    canUndo: histories[activeKind].length > 0,
    setActiveKind,
    addPoint,
    clearPath: () => updateHistory((history) => [...history, []]),
    undoEdit: () => updateHistory((history) => history.slice(0, -1)),
  };
}
