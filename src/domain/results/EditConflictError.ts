import { UserFacingError } from '../errors';
import { describeConflicts } from './describeWrite';
import type { EditConflict } from './types';

/** A write without a ConflictResolution would change cells that were edited by hand. */
export class EditConflictError extends UserFacingError {
  constructor(conflicts: readonly EditConflict[]) {
    super(`conflict count ${conflicts.length} requires a resolution`, describeConflicts(conflicts));
    this.name = 'EditConflictError';
  }
}
