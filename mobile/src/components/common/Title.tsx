import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText, type AppTextProps } from './AppText';

const LARGE_TEXT_VARIANTS = {
  screenTitle: 'sheetTitle',
  sheetTitle: 'cardTitle',
  cardTitle: 'cardTitle',
} as const;

interface TitleProps extends AppTextProps {
  variant: keyof typeof LARGE_TEXT_VARIANTS;
}

/** A heading. With large text it scales from the next smaller style, so that a word fits a line. */
export function Title({ variant, ...textProps }: TitleProps) {
  const isLargeText = useIsLargeText();
  return (
    <AppText
      {...textProps}
      role="heading"
      variant={isLargeText ? LARGE_TEXT_VARIANTS[variant] : variant}
    />
  );
}
