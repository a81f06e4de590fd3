const LINKED_TABS = ['Today', 'Timer', 'Month', 'Fast'] as const;

/** What a link can open. Any app can send one, so none changes the record. */
export type LinkTarget = { tab: (typeof LINKED_TABS)[number] } | { ruleId: string };

export function linkTo(target: LinkTarget): string {
  return `wagelight://${'tab' in target ? target.tab.toLowerCase() : `rule/${target.ruleId}`}`;
}

export function readLink(url: string): LinkTarget | null {
  const [, rule, name] =
    /^wagelight:\/\/(rule\/)?([a-z0-9-]{1,60})\/?$/.exec(url.toLowerCase()) ?? [];
  if (rule && name) return { ruleId: name };
  const tab = LINKED_TABS.find(each => each.toLowerCase() === name);
  return tab ? { tab } : null;
}
