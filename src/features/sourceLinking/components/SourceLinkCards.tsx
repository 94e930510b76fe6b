import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { SourceDot } from '../../../components/SourceDot';
import type { SourceLink } from '../../../domain/sourceLinks';
import type { SourceLinking } from '../hooks/useSourceLinking';
import { SourceNameSheet } from './SourceNameSheet';
import { UnknownSourceCard } from './UnknownSourceCard';

/** Further unknown names appear as these are resolved. */
const MAX_CARD_COUNT = 3;

/**
 * A card for each unknown name, then a row for each guess or choice, which the user can change.
 * It renders nothing when every name is that of a saved source.
 */
export function SourceLinkCards({ linking }: { linking: SourceLinking }) {
  const { t } = useTranslation('sourceLinking');
  const [sheet, setSheet] = useState<{ kind: 'link' | 'name'; link: SourceLink } | null>(null);
  const unknownLinks = linking.links.filter(link => link.status === 'unknown');
  const unknownNames = unknownLinks.map(link => link.name).filter(Boolean);
  const changeableLinks = linking.links.filter(
    link => link.status !== 'unknown' && link.status !== 'sameName',
  );

  function createSources(names: string[]) {
    linking.createSources(new Map(names.map(name => [name, name])));
  }

  return (
    <>
      {unknownLinks.slice(0, MAX_CARD_COUNT).map(link => (
        <UnknownSourceCard
          key={link.name}
          name={link.name}
          onLink={
            linking.selectableSources.length > 0
              ? () => setSheet({ kind: 'link', link })
              : undefined
          }
          onCreate={() =>
            link.name ? createSources([link.name]) : setSheet({ kind: 'name', link })
          }
        />
      ))}
      {unknownNames.length > 1 && (
        <Button
          isCompact
          variant="outline"
          icon="plus"
          label={t('createAll', { count: unknownNames.length })}
          onPress={() => createSources(unknownNames)}
        />
      )}
      {changeableLinks.length > 0 && (
        <ListCard>
          {changeableLinks.map(link => (
            <LinkRow key={link.name} link={link} onPress={() => setSheet({ kind: 'link', link })} />
          ))}
        </ListCard>
      )}
      {sheet?.kind === 'link' && (
        <OptionSheet
          title={t('link')}
          options={linking.selectableSources.map(({ id, name, color }) => ({
            value: id,
            label: name,
            leading: <SourceDot color={color} />,
          }))}
          value={sheet.link.source?.id ?? ''}
          onSelect={sourceId => linking.linkSource(sheet.link.name, sourceId)}
          onClose={() => setSheet(null)}
        >
          <Button
            variant="outline"
            icon={sheet.link.status === 'new' ? 'pencil-outline' : 'plus'}
            label={t(sheet.link.status === 'new' ? 'rename' : 'create')}
            onPress={() => setSheet({ kind: 'name', link: sheet.link })}
          />
        </OptionSheet>
      )}
      {sheet?.kind === 'name' && (
        <SourceNameSheet
          initialName={sheet.link.status === 'new' ? sheet.link.source.name : sheet.link.name}
          onSubmit={sourceName => linking.createSources(new Map([[sheet.link.name, sourceName]]))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

function LinkRow({ link, onPress }: { link: SourceLink; onPress(): void }) {
  const { t } = useTranslation('sourceLinking');
  if (!link.source) {
    return null;
  }
  const { name, status, source } = link;
  const details = [
    status === 'new' && t('newSource'),
    name !== source.name && (name ? t('writtenAs', { name }) : t('unnamedRows')),
  ];
  return (
    <ListRow
      hasChevron
      leading={
        <IconCircle icon={status === 'new' ? 'plus' : 'link-variant'} sourceColor={source.color} />
      }
      title={source.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
