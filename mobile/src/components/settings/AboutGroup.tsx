import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SettingsGroup } from './SettingsGroup';

const ENTRIES = [
  {
    icon: ShieldCheck,
    title: 'Privacy',
    text: 'No account, no analytics. Saved routes, recent searches and settings stay on this phone.',
  },
  {
    icon: Globe,
    title: 'What leaves your phone',
    text:
      'Searches and route requests go to the Northstep server with their coordinates, and it keeps no record of them. ' +
      'Google draws the map, so it receives the area you view, plus its own diagnostics and an identifier.',
  },
  {
    icon: Heart,
    title: 'Credits',
    text: [
      'Routes and places ©\u00a0OpenStreetMap contributors, Open Database Licence',
      'Map ©\u00a0Google',
      'Routing by Valhalla',
      'Comfortaa font, SIL Open Font Licence',
      'Icons by Lucide',
    ].join('\n'),
  },
  { icon: Navigation2, title: 'Northstep', text: `Version ${version}` },
];

export function AboutGroup() {
  return (
    <SettingsGroup title="About" isCard>
      {ENTRIES.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.entry}>
          <Icon icon={icon} color="primary" />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="secondaryText">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
