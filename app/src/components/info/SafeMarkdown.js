import {Linking, StyleSheet, Text} from 'react-native';
import Markdown, {MarkdownIt} from 'react-native-markdown-display';
import {colours} from '../../constants/theme';

// With the typographer on, "Article 3(c)" would become "Article 3©".
const parser = MarkdownIt({html: false, typographer: false});

const isSecureLink = address => /^https:\/\//i.test(address);

// With no browser on the phone there is nothing more to try.
const openLink = address => Linking.openURL(address).catch(() => {});

function link(node, children) {
  const {href} = node.attributes;
  const linkProps = isSecureLink(href) && {
    role: 'link',
    style: styles.anchor,
    onPress: () => openLink(href),
  };
  return (
    <Text key={node.key} {...linkProps}>
      {children}
    </Text>
  );
}

// A picture would tell another host who is reading, so only its description is shown.
const RULES = {
  link,
  blocklink: link,
  image: node => <Text key={node.key}>{node.content}</Text>,
};

/** Markdown that runs nothing, fetches nothing, and opens only https links. */
export function SafeMarkdown({children}) {
  return (
    <Markdown markdownit={parser} rules={RULES} style={MARKDOWN_STYLES}>
      {children}
    </Markdown>
  );
}

const MARKDOWN_STYLES = {
  body: {fontSize: 15, color: colours.text},
  paragraph: {marginTop: 4, marginBottom: 4},
  textgroup: {flexShrink: 1},
  list_item: {marginVertical: 2},
  link: {textDecorationLine: 'none'},
};

const styles = StyleSheet.create({
  anchor: {color: colours.accent, textDecorationLine: 'underline'},
});
