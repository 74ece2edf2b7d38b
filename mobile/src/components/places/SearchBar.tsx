import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { browsingCleared } from '../../store/browseSlice';
import { useAppDispatch } from '../../store/hooks';
import type { Theme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const PLACEHOLDER = 'Where to?';

/** The Map's entry to Search. `text` is the selected place or category, if any. */
export function SearchBar({ text }: { text: string | null }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.bar}>
      <Touchable
        label={`${text ?? PLACEHOLDER} Search`}
        onPress={() => navigation.navigate('Search', { target: 'map' })}
        style={styles.target}
      >
        <Icon icon={Search} color="primary" />
        <AppText
          color={text === null ? 'secondaryText' : 'text'}
          numberOfLines={1}
          style={styles.text}
        >
          {text ?? PLACEHOLDER}
        </AppText>
      </Touchable>
      {text !== null && (
        <IconButton icon={X} label="Clear search" onPress={() => dispatch(browsingCleared())} />
      )}
    </View>
  );
}

const createStyles = ({ floating }: Theme) =>
  StyleSheet.create({
    bar: {
      ...floating,
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      marginTop: spacing.sm,
      paddingRight: spacing.xs,
      borderRadius: radii.button,
    },
    target: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.button,
      paddingLeft: spacing.lg,
    },
    text: { flex: 1 },
  });
