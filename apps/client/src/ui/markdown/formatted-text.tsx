import { isRightToLeft } from '@atrium/domain/engine/text';
import { Fragment, type ReactNode, useMemo } from 'react';
import { Platform, Text as Span, View } from 'react-native';

import { getFontFamily, MONOSPACE_FONT } from '../fonts.ts';
import { useOpenUrl } from '../open-url.ts';
import { Column, Row } from '../stack.tsx';
import { Text } from '../text.tsx';
import { createStyleHook } from '../theme.tsx';
import { RADIUS } from '../tokens.ts';
import { type MarkdownNode, parseMarkdown } from './parse.ts';
import type { MarkdownProps } from './types.ts';

/** A browser gets a real anchor, whose address can be seen and copied. */
function getLinkProps(url: string, openUrl: (url: string) => void): object {
  if (Platform.OS === 'web') {
    return { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  }
  return { onPress: () => openUrl(url) };
}

export default function FormattedText({
  text,
  color,
  isSelectable,
  renderText,
  fallback,
}: MarkdownProps & { fallback: ReactNode }): ReactNode {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const roots = useMemo(() => parseMarkdown(text), [text]);

  function renderNodes(nodes: readonly MarkdownNode[]): ReactNode {
    return nodes.map((node, index) => <Fragment key={index}>{renderNode(node)}</Fragment>);
  }

  function renderNode({ type, token, children }: MarkdownNode): ReactNode {
    const content = renderNodes(children);

    switch (type) {
      case 'text':
        return renderText?.(token.content) ?? token.content;
      case 'strong':
      case 'em':
      case 's':
        return <Span style={styles[type]}>{content}</Span>;
      case 'code_inline':
        return <Span style={[styles.code, styles.inlineCode]}>{token.content}</Span>;
      case 'link':
        return (
          <Span role="link" {...getLinkProps(String(token.attrGet('href')), openUrl)} style={styles.link}>
            {content}
          </Span>
        );
      case 'paragraph':
      case 'heading':
        return (
          <Text selectable={isSelectable} color={color} weight={type === 'heading' ? 700 : 400}>
            {content}
          </Text>
        );
      case 'fence':
        return (
          <Text selectable={isSelectable} color={color} style={[styles.code, styles.fence]}>
            {token.content.trimEnd()}
          </Text>
        );
      case 'blockquote':
        return <View style={styles.quote}>{content}</View>;
      case 'bullet_list':
      case 'ordered_list':
        return <View role="list">{content}</View>;
      case 'list_item':
        return (
          <Row role="listitem" gap={6} align="flex-start">
            <Text color="text2">{token.info ? `${token.info}${token.markup}` : '•'}</Text>
            <Column style={{ flexShrink: 1 }}>{content}</Column>
          </Row>
        );
      default:
        return content;
    }
  }

  // In a browser, this puts list markers and quote bars on the side where the lines start.
  const directionProps = isRightToLeft(text) ? { dir: 'rtl' } : {};
  return roots ? (
    <Column {...directionProps} gap={6}>
      {renderNodes(roots)}
    </Column>
  ) : (
    fallback
  );
}

const useStyles = createStyleHook(({ colors, getTextStyle }) => ({
  strong: { fontFamily: getFontFamily(700) },
  // iOS does not slant a font that has no italic face.
  em: { fontStyle: 'italic', ...(Platform.OS === 'ios' && { fontFamily: 'System' }) },
  s: { textDecorationLine: 'line-through' },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  code: {
    fontFamily: MONOSPACE_FONT,
    fontSize: getTextStyle('label').fontSize,
  },
  inlineCode: { paddingHorizontal: 4, borderRadius: RADIUS.badge, backgroundColor: colors.fill },
  fence: {
    padding: 10,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  quote: { gap: 6, paddingStart: 10, borderStartWidth: 3, borderColor: colors.line },
}));
