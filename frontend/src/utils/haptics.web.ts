// A browser offers only the vibration motor, which is too coarse and logs an error before the first tap.

export function playTapHaptic(): void {}

export function playSuccessHaptic(): void {}
