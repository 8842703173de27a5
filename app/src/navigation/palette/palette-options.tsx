import type { Member } from '@lintel/core/contract/members';
import type { Resource } from '@lintel/core/contract/resources';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { UserAvatar } from '../../components/accounts/UserAvatar';
import { ResourceIcon } from '../../components/resources/ResourceIcon';
import { IconTile } from '../../components/ui/IconTile';
import { openConversation } from '../../services/chat/conversations';
import { navigateTo, type StaticScreenName } from '../../services/navigation';
import { formatResourceDetails } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import type { RouteAccess } from '../route';
import { routeNames, routes } from '../route-table';
import { adminEntries, tabEntries } from '../shell/menu';

export interface PaletteOption {
  /** Also the id of the option's element. */
  id: string;
  title: string;
  detail?: string;
  leading: ReactNode;
  open(): void | Promise<void>;
}

function openScreen(name: StaticScreenName): void {
  // A tab keeps its parameters, so Book would still show only an earlier search's resource.
  if (name === 'Book') navigateTo('Book', { resourceId: undefined });
  else navigateTo(name);
}

/** Every accessible route that has a `menuItem` or a `paletteItem`; those of the menus first. */
export function listScreenOptions(levels: RouteAccess[]): PaletteOption[] {
  const menuNames = [...tabEntries, ...adminEntries].map(({ name }) => name);
  return [...new Set([...menuNames, ...routeNames])].flatMap((name) => {
    const { access, menuItem, paletteItem } = routes[name];
    const label = paletteItem ?? menuItem;
    if (!label || !levels.includes(access)) return [];
    return {
      id: `palette-${name}`,
      title: t(label.labelKey),
      detail: access === 'manager' ? t('admin.title') : undefined,
      leading: <IconTile icon={label.icon} tone="neutral" />,
      open: () => openScreen(name as StaticScreenName),
    };
  });
}

export function createResourceOption(resource: Resource): PaletteOption {
  const { id: resourceId, type, name } = resource;
  return {
    id: `palette-${resourceId}`,
    title: name,
    detail: joinDetails(t(`resources.types.${type}`), formatResourceDetails(resource)),
    leading: <ResourceIcon type={type} />,
    open: () => navigateTo('Book', { type, resourceId }),
  };
}

export function createPersonOption(buildingId: string, member: Member): PaletteOption {
  const { userId, displayName, role } = member;
  return {
    id: `palette-${userId}`,
    title: displayName,
    detail: t(`members.roles.${role}`),
    leading: <UserAvatar user={member} />,
    open: async () => {
      const { id: conversationId } = await openConversation({ buildingId, userId });
      navigateTo('Conversation', { conversationId });
    },
  };
}
