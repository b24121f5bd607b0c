export const fontFamilies = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

/** The largest accessibility size of iOS scales text 3.6 times, at which single words no longer fit a phone. */
export const MAX_FONT_SCALE = 2;

/** For headers, footers and banners, which do not scroll and so take space from the content. */
export const MAX_PINNED_FONT_SCALE = 1.4;

export const textVariants = {
  title: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold },
  figure: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.bold },
  rowTitle: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.semibold },
};
