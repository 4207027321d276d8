import { createContext, Fragment, useCallback, useContext, useState } from 'react';
import { View } from 'react-native';
import { Dialog, Divider, Text } from '../../../components';
import { getTermKey, useYunqiText } from '../useYunqiText';
import { TERM_PINYIN } from './terms';

const GlossaryContext = createContext(null);

/** Returns `openGlossary(termId)`; with no `termId` it opens the whole glossary. */
export function useOpenGlossary() {
  return useContext(GlossaryContext);
}

function Definition({ termId }) {
  const { t, isChinese, getChinese } = useYunqiText();
  const pinyin = TERM_PINYIN[termId];
  return (
    <>
      <Text variant="serifSmall" color="textSecondary">
        {isChinese ? pinyin : `${getChinese(getTermKey(termId))} ${pinyin}`}
      </Text>
      <Text>{t(`term.${termId}.definition`)}</Text>
    </>
  );
}

export function GlossaryProvider({ children }) {
  const { t, isChinese } = useYunqiText();
  // `termId` outlives `isVisible`, so that the dialog keeps its content while it fades out.
  const [{ isVisible, termId }, setDialog] = useState({ isVisible: false });
  const openGlossary = useCallback((id) => setDialog({ isVisible: true, termId: id }), []);

  return (
    <GlossaryContext value={openGlossary}>
      {children}
      <Dialog
        isVisible={isVisible}
        title={t(termId ? getTermKey(termId) : 'glossary.title')}
        onClose={() => setDialog({ isVisible: false, termId })}
      >
        {termId ? (
          <Definition termId={termId} />
        ) : (
          Object.keys(TERM_PINYIN).map((id) => (
            <Fragment key={id}>
              <Divider />
              <View>
                <Text role="heading" variant={isChinese ? 'serifStrong' : 'bodyStrong'}>
                  {t(getTermKey(id))}
                </Text>
                <Definition termId={id} />
              </View>
            </Fragment>
          ))
        )}
      </Dialog>
    </GlossaryContext>
  );
}
