/** Every illustration and the logo draw from these colours. A higher number is darker. */
export const PALETTE = {
  paper: '#FFF8EA',
  white: '#FFFFFF',

  indigo100: '#DDE0F6',
  indigo200: '#B3BAE8',
  indigo400: '#7C86C4',
  indigo500: '#5B67A8',
  indigo600: '#414D8C',
  indigo700: '#2C3770',
  indigo800: '#1C2552',
  indigo900: '#111735',

  blue100: '#D6EAF2',
  blue200: '#A6CCE2',
  blue400: '#6BA0C6',
  blue600: '#3C6C98',
  blue700: '#295079',
  blue800: '#1B3859',

  teal100: '#D8EEE4',
  teal200: '#ABD9CC',
  teal400: '#6FB5A8',
  teal500: '#428F85',
  teal600: '#1E6B64',
  teal700: '#17504F',
  teal800: '#11393D',
  teal900: '#0B252C',

  amber100: '#FFEFC6',
  amber200: '#FCDC9C',
  amber400: '#F4B866',
  amber600: '#E48A4A',

  rose100: '#FADCCB',
  rose200: '#F0B7AA',
  rose400: '#E0806F',
  rose600: '#B9534E',

  plum200: '#CDB4D4',
  plum400: '#9A78A6',
  plum600: '#654B7E',
  plum800: '#372A52',

  brown200: '#E3BE98',
  brown400: '#B88459',
  brown600: '#82553C',
  brown800: '#4D3129',
  brown900: '#2F1E1D',
} as const;
