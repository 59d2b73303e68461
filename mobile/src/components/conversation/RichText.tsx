import { parseMessageText, type MessageText, type TextSpan } from '@tern/protocol';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { AstRenderer, type RenderRules } from 'react-native-markdown-display';

import { SearchableText } from '@/components/search/SearchableText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text, type TextProps } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useUserName } from '@/hooks/contacts/useUserName';
import { useOpenLink } from '@/hooks/conversation/useOpenLink';
import { formatLinkTarget, isTargetVisible } from '@/utils/linkTarget';
import { getTextDirection } from '@/utils/text';

interface RichTextProps extends TextProps {
  message: MessageText;
}

/** The fields of the renderer's AST nodes that the rules below read. */
interface SyntaxNode {
  type: 'body' | 'strong' | 'em' | 'link' | 'mention' | 'text';
  key: string;
  content?: string;
  attributes?: { href?: string; userId?: string };
  children: SyntaxNode[];
}

function buildSyntaxNode({ text, url, mentionedUserId, isBold, isItalic }: TextSpan, index: number): SyntaxNode {
  // A recycled row must remount a span whose style differs, because NativeWind cannot add a themed class later.
  const key = [index, isBold, isItalic, url].join();
  const linkType = mentionedUserId ? 'mention' : 'link';
  const attributes = { href: url, userId: mentionedUserId };
  const leafNode: SyntaxNode = { type: url ? linkType : 'text', key, content: text, attributes, children: [] };
  const innerNode: SyntaxNode = isItalic ? { type: 'em', key, children: [leafNode] } : leafNode;
  return isBold ? { type: 'strong', key, children: [innerNode] } : innerNode;
}

function Mention({ userId, label }: { userId: string; label: string }): ReactNode {
  const navigation = useAppNavigation();
  const name = useUserName(userId);
  return (
    <NativeText
      role="link"
      onPress={() => navigation.navigate('Profile', { userId })}
      className="font-medium text-link-strong"
    >
      {name ? `@${name}` : label}
    </NativeText>
  );
}

function createRenderRules(onLinkPress: (url: string, label: string) => void): RenderRules {
  return {
    body: (_node, children) => children,
    text: ({ key, content }) => <SearchableText key={key} text={content} />,
    strong: ({ key }, children) => (
      <NativeText key={key} className="font-bold">
        {children}
      </NativeText>
    ),
    em: ({ key }, children) => (
      <NativeText key={key} className="italic">
        {children}
      </NativeText>
    ),
    mention: ({ key, content, attributes }) => <Mention key={key} userId={String(attributes.userId)} label={content} />,
    link: ({ key, content, attributes }) => (
      <NativeText
        key={key}
        role="link"
        onPress={() => onLinkPress(String(attributes.href), content)}
        className="text-link-strong underline"
      >
        {content}
      </NativeText>
    ),
  };
}

/** A paragraph with formatting, links and mentions, in the direction of its own text. `children` follow inline. */
export function RichText({ message: { kind, body }, children, ...textProps }: RichTextProps): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [unconfirmedUrl, setUnconfirmedUrl] = useState<string>();
  const spans = useMemo(() => parseMessageText({ kind, body }), [body, kind]);
  const writingDirection = getTextDirection(spans.map((span) => span.text).join(''));

  const rules = createRenderRules((url, label) =>
    isTargetVisible(url, label) ? openLink(url) : setUnconfirmedUrl(url),
  );
  const rootNode: SyntaxNode = { type: 'body', key: 'body', children: spans.map(buildSyntaxNode) };
  return (
    <>
      <Text writingDirection={writingDirection} {...textProps}>
        {new AstRenderer(rules, {}).renderNode(rootNode, [])}
        {children}
      </Text>
      {unconfirmedUrl && (
        <ConfirmDialog
          title={t('messages.link.openTitle')}
          description={formatLinkTarget(unconfirmedUrl)}
          confirmLabel={t('messages.link.open')}
          isDestructive={false}
          onConfirm={() => openLink(unconfirmedUrl)}
          onClose={() => setUnconfirmedUrl(undefined)}
        />
      )}
    </>
  );
}
