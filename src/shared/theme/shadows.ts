/** Styles, because NativeWind turns its shadow classes into Android's harsher elevation. */
export const shadows = {
  card: {boxShadow: '0 1px 3px rgba(16, 24, 40, 0.1)'},
  floating: {boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)'},
};
