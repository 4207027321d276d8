import { Text } from '../Text';

/** Inline classical `text` in which each occurrence of one of `highlights` is emphasised. */
export function HighlightedText({ text, highlights }) {
  const [highlight, ...otherHighlights] = highlights;
  if (!highlight) return text;
  return text.split(highlight).flatMap((part, index) => [
    index > 0 && (
      <Text key={`highlight-${index}`} variant="classical" color="accent">
        {highlight}
      </Text>
    ),
    <HighlightedText key={index} text={part} highlights={otherHighlights} />,
  ]);
}
