import type { ReactNode } from 'react';

import type { DriverPosition } from '@/api/generated';

import { type Assignment, useDriverPosition } from './positionQuery';

interface LivePositionProps {
  assignment: Assignment;
  children: (position: DriverPosition) => ReactNode;
}

/** Subscribes to the driver's position, so that an update re-renders `children` alone. */
export function LivePosition({ assignment, children }: LivePositionProps) {
  const position = useDriverPosition(assignment);
  return position ? children(position) : null;
}
