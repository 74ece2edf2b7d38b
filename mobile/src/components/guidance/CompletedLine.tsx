import { findSegmentIndex, slicePath, type Path } from '@northstep/core';
import { memo, useMemo } from 'react';
import { selectSession } from '../../store/guidance/sessionSlice';
import type { RootState } from '../../store/types';
import { RouteLine } from '../map/RouteLine';
import { useGuidanceSelector } from './useGuidanceSelector';

/** The overlay is split into lines of this many segments, and a fix changes only the last line. */
export const CHUNK_SEGMENT_COUNT = 24;

function selectCompletedM(state: RootState): number {
  const progress = selectSession(state)?.progress;
  return progress?.hasArrived ? Infinity : (progress?.estimate.offsetM ?? 0);
}

interface ChunkProps {
  path: Path;
  startM: number;
  endM: number;
}

const Chunk = memo(function ChunkComponent({ path, startM, endM }: ChunkProps) {
  const points = useMemo(() => slicePath(path, startM, endM), [path, startM, endM]);
  return <RouteLine points={points} kind="completed" />;
});

/** The grey overlay on the part of the route that is behind the user. */
export function CompletedLine({ path }: { path: Path }) {
  const completedM = Math.min(useGuidanceSelector(selectCompletedM), path.lengthM);
  if (completedM === 0) {
    return null;
  }
  const chunkCount = Math.floor(findSegmentIndex(path, completedM) / CHUNK_SEGMENT_COUNT) + 1;
  return Array.from({ length: chunkCount }, (_, index) => (
    <Chunk
      key={index}
      path={path}
      startM={path.offsetsM[index * CHUNK_SEGMENT_COUNT]!}
      endM={Math.min(path.offsetsM[(index + 1) * CHUNK_SEGMENT_COUNT] ?? Infinity, completedM)}
    />
  ));
}
