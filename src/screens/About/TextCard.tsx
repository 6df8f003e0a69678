import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { colors, spacing, type Tone } from '../../styles/tokens';

interface TextCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  paragraphs: string[];
}

export function TextCard({ icon, tone, title, paragraphs }: TextCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon={icon} tone={tone} />
        <AppText variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} color={colors.secondaryText}>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
