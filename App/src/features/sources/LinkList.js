import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Chip, ChipGroup, Icon, useToast } from '../../components';

/** `links`, `[{ label, url }]`, as chips that open in the browser. */
export function LinkList({ links }) {
  const { t } = useTranslation('sources');
  const showToast = useToast();
  if (links.length === 0) return null;
  return (
    <ChipGroup>
      {links.map(({ label, url }) => (
        <Chip
          key={url}
          role="link"
          label={label}
          leading={<Icon icon={ExternalLink} size="sm" color="textSecondary" />}
          onPress={() => Linking.openURL(url).catch(() => showToast(t('linkFailed', { url })))}
        />
      ))}
    </ChipGroup>
  );
}
