import type { Href } from 'expo-router';
import type { GlyphName } from '@/components/ui/Glyph';

export const APP_TABS = [
  { route: 'index', href: '/', label: 'Search', icon: 'search' },
  { route: 'map', href: '/map', label: 'Map', icon: 'map' },
  { route: 'saved', href: '/saved', label: 'Saved', icon: 'bookmark' },
  { route: 'alerts', href: '/alerts', label: 'Alerts', icon: 'notifications' },
  { route: 'settings', href: '/settings', label: 'Settings', icon: 'settings' },
] as const satisfies readonly { route: string; href: Href; label: string; icon: GlyphName }[];
