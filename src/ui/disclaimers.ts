export const SHORT_DISCLAIMER = 'Does not check 3D fit, axle loads or legal limits.';

export const FULL_DISCLAIMER =
  'Stowline orders cargo in a single line. It does not check 3D fit, axle loads or legal limits. ' +
  'The driver stays responsible for physical safety and legal compliance.';
