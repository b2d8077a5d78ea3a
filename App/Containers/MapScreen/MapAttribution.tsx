import mapboxLogo from '@iconify-icons/logos/mapbox';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import {CommonStyles, Sizes, usePalette} from '../../Theme';
import {useStyles} from './MapScreenStyle';
import type {Basemap} from '../../Services/MapViewProps';
import {AppText} from '../../Components/AppText';

const LINK_URLS = {
  mapbox: 'https://www.mapbox.com/about/maps/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  feedback: 'https://apps.mapbox.com/feedback/',
};
const LINK_NAMES = {
  mapbox: ['mapbox', 'openStreetMap', 'feedback'],
  openStreetMap: ['openStreetMap'],
  none: [],
} as const;

const {width: LOGO_WIDTH = 1, height: LOGO_HEIGHT = 1} = mapboxLogo;
const LOGO_BODY = mapboxLogo.body.replace(/fill="[^"]*"/, 'fill="currentColor"');
const LOGO_XML = `<svg viewBox="0 0 ${LOGO_WIDTH} ${LOGO_HEIGHT}">${LOGO_BODY}</svg>`;

/** Mapbox's terms require its logo and all three links. */
export function MapAttribution({basemap, onOpenLink}: {basemap: Basemap | null; onOpenLink(url: string): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const textProps = {variant: 'tabLabel', colour: 'secondaryText', allowFontScaling: false} as const;
  return (
    <View style={styles.attribution}>
      {basemap === 'mapbox' && (
        <View accessible role="img" aria-label={t('map.attribution.mapboxLogo')} style={styles.logo}>
          <SvgXml
            xml={LOGO_XML}
            color={palette.text}
            width={(Sizes.smallIcon * LOGO_WIDTH) / LOGO_HEIGHT}
            height={Sizes.smallIcon}
          />
        </View>
      )}
      {basemap === 'none' && (
        <AppText variant="caption" style={styles.attributionText}>
          {t('map.withoutStreets')}
        </AppText>
      )}
      <View style={styles.attributionLinks}>
        {LINK_NAMES[basemap ?? 'none'].map(name => (
          <Pressable
            key={name}
            role="link"
            onPress={() => onOpenLink(LINK_URLS[name])}
            style={({pressed}) => [styles.attributionLink, pressed && CommonStyles.pressed]}
          >
            <AppText {...textProps} style={styles.attributionText}>
              {t(`map.attribution.${name}`)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
