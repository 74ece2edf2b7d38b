import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TRAVEL_MODE_SEGMENTS } from '../components/routes/travelModes';
import { AboutGroup } from '../components/settings/AboutGroup';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SwitchRow } from '../components/settings/SwitchRow';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings, settingsChanged } from '../store/settingsSlice';
import { spacing } from '../styles/tokens';

const CHOICES = [
  {
    field: 'units',
    label: 'Units',
    segments: [
      { value: 'metric', label: 'Metric' },
      { value: 'imperial', label: 'Imperial' },
    ],
  },
  { field: 'defaultMode', label: 'Default travel mode', segments: TRAVEL_MODE_SEGMENTS },
  {
    field: 'theme',
    label: 'Appearance',
    segments: [
      { value: 'system', label: 'System', icon: Smartphone },
      { value: 'light', label: 'Light', icon: Sun },
      { value: 'dark', label: 'Dark', icon: Moon },
    ],
  },
] as const;

const GUIDANCE_SWITCHES = [
  {
    field: 'isSpeechEnabled',
    label: 'Spoken directions',
    description: 'Uses your phone’s own voice',
  },
  {
    field: 'isVibrationEnabled',
    label: 'Vibrate at turns',
    description: 'A short buzz before each turn',
  },
  { field: 'avoidStairs', label: 'Avoid stairs', description: 'For wheels, prams and luggage' },
  { field: 'preferLit', label: 'Prefer lit streets', description: 'For walking after dark' },
] as const;

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <View style={styles.screen}>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        {CHOICES.map(({ field, label, segments }) => (
          <SettingsGroup key={field} title={label}>
            <SegmentedControl<string>
              label={label}
              segments={segments}
              value={settings[field]}
              onChange={value => dispatch(settingsChanged({ [field]: value }))}
            />
          </SettingsGroup>
        ))}
        <SettingsGroup title="Guidance" isCard>
          {GUIDANCE_SWITCHES.map(({ field, ...texts }) => (
            <SwitchRow
              key={field}
              {...texts}
              isOn={settings[field]}
              onChange={isOn => dispatch(settingsChanged({ [field]: isOn }))}
            />
          ))}
        </SettingsGroup>
        <AboutGroup />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
});
