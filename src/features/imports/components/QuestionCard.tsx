import { View } from 'react-native';
import { ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { Option } from '../../../components/OptionSheet';
import { Section } from '../../../components/Section';

interface QuestionCardProps<Value> {
  question: string;
  summary?: string;
  options: readonly Option<Value>[];
  /** Undefined until the user answers: no answer is assumed. */
  value: Value | undefined;
  onChange(value: Value): void;
}

export function QuestionCard<Value>({
  question,
  summary,
  options,
  value,
  onChange,
}: QuestionCardProps<Value>) {
  return (
    <Section title={question} summary={summary}>
      <View role="radiogroup" aria-label={question}>
        <ListCard>
          {options.map(option => (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              leading={
                option.value === value ? (
                  <Icon name="radiobox-marked" color="primary" />
                ) : (
                  <Icon name="radiobox-blank" color="textSecondary" />
                )
              }
              title={option.label}
              subtitle={option.description}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ListCard>
      </View>
    </Section>
  );
}
