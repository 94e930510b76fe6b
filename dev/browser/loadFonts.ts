import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import interBoldUrl from '../../assets/fonts/Inter-Bold.ttf?url';
import interMediumUrl from '../../assets/fonts/Inter-Medium.ttf?url';
import interRegularUrl from '../../assets/fonts/Inter-Regular.ttf?url';
import interSemiBoldUrl from '../../assets/fonts/Inter-SemiBold.ttf?url';

const FONT_URLS = {
  'Inter-Regular': interRegularUrl,
  'Inter-Medium': interMediumUrl,
  'Inter-SemiBold': interSemiBoldUrl,
  'Inter-Bold': interBoldUrl,
  MaterialDesignIcons: iconFontUrl,
};

/** Registers the fonts that the phone builds link, under the same family names. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      // The weight range keeps the browser from synthesizing bold on top of a bold file.
      document.fonts.add(await new FontFace(family, `url(${url})`, { weight: '100 900' }).load());
    }),
  );
}
