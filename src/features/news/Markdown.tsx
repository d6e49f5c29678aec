import { decodeHTML } from 'entities/decode';
import { openBrowserAsync } from 'expo-web-browser';
import { lexer, type MarkedToken, type Token } from 'marked';
import type { ReactNode } from 'react';
import { Text as Span, type TextStyle, View } from 'react-native';

import { Divider, Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { color, font } from '@/theme/tokens';

const LINK: TextStyle = { color: color.accent, textDecorationLine: 'underline' };
const EMPHASIS: Partial<Record<MarkedToken['type'], TextStyle>> = {
  strong: { fontFamily: font.bold },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  codespan: { backgroundColor: color.inset },
};

// With no extensions loaded, the lexer makes only its own kinds of token.
const known = (tokens: Token[]) => tokens as MarkedToken[];

function spanContent(token: MarkedToken): ReactNode {
  if ('tokens' in token && token.tokens) return spans(token.tokens);
  if (token.type === 'br') return '\n';
  if (token.type === 'text') return decodeHTML(token.text).replaceAll('\n', ' ');
  return 'text' in token ? token.text : token.raw;
}

/** A picture becomes a link too, because the app itself fetches from no other host. */
function spans(tokens: Token[]) {
  return known(tokens).map((token, index) =>
    'href' in token && /^https?:\/\//i.test(token.href) ? (
      <Span key={index} role="link" style={LINK} onPress={() => openBrowserAsync(token.href)}>
        {spanContent(token)}
      </Span>
    ) : (
      <Span key={index} style={EMPHASIS[token.type]}>
        {spanContent(token)}
      </Span>
    ),
  );
}

function Block({ token }: { token: MarkedToken }) {
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'hr':
      return <Divider />;
    case 'heading':
      return (
        <Text variant="heading" role="heading" aria-level={3} className="mt-1">
          {spans(token.tokens)}
        </Text>
      );
    case 'blockquote':
      return <View className="gap-2 rounded-inset bg-accent-tint p-3">{blocks(token.tokens)}</View>;
    case 'list':
      return (
        <View className="gap-1.5">
          {token.items.map((item, index) => (
            <View key={index} className="flex-row gap-2">
              <Text tone="accent" figures>
                {token.ordered ? `${Number(token.start) + index}.` : '•'}
              </Text>
              <View className="flex-1 gap-1.5">{blocks(item.tokens)}</View>
            </View>
          ))}
        </View>
      );
    case 'table':
      return (
        <View className="rounded-inset bg-inset p-3">
          <Rows>
            {[token.header, ...token.rows].map((cells, row) => (
              <View key={row} className="flex-row gap-2">
                {cells.map((cell, column) => (
                  <Text key={column} variant={cell.header ? 'label' : 'detail'} tone="ink" className="flex-1">
                    {spans(cell.tokens)}
                  </Text>
                ))}
              </View>
            ))}
          </Rows>
        </View>
      );
    default:
      return <Text>{spanContent(token)}</Text>;
  }
}

const blocks = (tokens: Token[]) => known(tokens).map((token, index) => <Block key={index} token={token} />);

/** Markdown drawn with the app's own text styles. Raw HTML stays text. */
export const Markdown = ({ source }: { source: string }) => blocks(lexer(source));
