import { screen } from '@testing-library/react-native';

const NUMBER = /\$?\d+(?:[.,]\d+)*[%KMBT]?/g;
const YEAR = /^20\d\d$/;
/** A day, an hour or a count of records. No test amount is this short. */
const SHORT_INTEGER = /^\d{1,2}$/;
const APP_VERSION = /^\d+\.\d+\.\d+$/;

/** The six-month period, and the example spreadsheet on the Import screen. */
const FIXED_TEXTS = ['6M', '10150', '10400', '2700', '2650'];

const TEXT_PROPS = [
  'value',
  'defaultValue',
  'placeholder',
  'aria-label',
  'aria-valuetext',
  'accessibilityLabel',
  'accessibilityHint',
  'content', // SVG text
];

function isAmount(number: string) {
  return ![YEAR, SHORT_INTEGER, APP_VERSION, /%$/].some(pattern =>
    pattern.test(number),
  );
}

function getTexts({ props, children }) {
  return [
    children.filter(child => typeof child === 'string').join(''),
    props.accessibilityValue?.text,
    ...TEXT_PROPS.map(name => props[name]),
  ].filter(text => typeof text === 'string');
}

/**
 * Returns every text, field value, placeholder and spoken label that contains
 * an amount or a unit count. Covered screens are included.
 */
export function findAmounts(): string[] {
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
    .flatMap(getTexts)
    .filter(text => !FIXED_TEXTS.includes(text))
    .filter(text => text.match(NUMBER)?.some(isAmount));
}
