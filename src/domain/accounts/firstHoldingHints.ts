import type { AccountType } from '../household/entities';

/** Tells the user what a holding is in each type of account. */
export const FIRST_HOLDING_HINTS: Record<AccountType, string> = {
  broker: 'Add each fund or share you hold.',
  bank: 'Add its balance to count it in your total.',
  pension: 'Add the plan with what it is worth today.',
  deposit: 'Add each deposit with what it is worth today.',
  property: 'Add the property with what it would sell for.',
  loan: 'Add what you still owe. It is taken off your total.',
  other: 'Add anything you own with what it is worth.',
};
