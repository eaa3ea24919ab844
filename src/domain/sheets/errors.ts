import { UserFacingError } from '../errors';

/** An operation refers to a sheet, row or column that has been deleted. */
export class MissingTargetError extends UserFacingError {
  constructor(targetType: 'sheet' | 'row' | 'column', key: string | number) {
    super(`${targetType} ${key} does not exist`, `That ${targetType} has been deleted.`);
  }
}
