export const shadow = {
  card: { boxShadow: '0 2px 10px rgba(46, 41, 34, 0.05)' },
  raised: { boxShadow: '0 5px 14px rgba(30, 26, 20, 0.18)' },
  floating: { boxShadow: '0 6px 16px rgba(20, 17, 12, 0.26)' },
} as const;
