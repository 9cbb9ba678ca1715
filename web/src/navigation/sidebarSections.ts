import {
  Banknote,
  Building2,
  CalendarClock,
  ChartColumn,
  ClipboardCheck,
  ClipboardList,
  FileText,
  Forklift,
  Hourglass,
  Inbox,
  ListChecks,
  Package,
  Settings,
  SquareKanban,
  TriangleAlert,
  Upload,
  Users,
  UserX,
  type LucideIcon,
} from 'lucide-react';
import type { PendingList } from './PendingCount';

interface SidebarSection {
  title: string;
  links: {
    label: string;
    path: string;
    icon: LucideIcon;
    isAdminOnly?: boolean;
    pendingList?: PendingList;
  }[];
}

export const SIDEBAR_SECTIONS: SidebarSection[] = [
  {
    title: 'Service',
    links: [
      { label: 'Dispatch', path: '/dispatch', icon: SquareKanban },
      { label: 'Jobs', path: '/jobs', icon: ClipboardList },
      {
        label: 'Damage',
        path: '/damage',
        icon: TriangleAlert,
        pendingList: { path: '/damage-reports' },
      },
      { label: 'Review', path: '/review', icon: Inbox, pendingList: { path: '/job-reviews' } },
      { label: 'Customers', path: '/customers', icon: Building2 },
    ],
  },
  {
    title: 'Equipment',
    links: [
      { label: 'Machines', path: '/machines', icon: Forklift },
      { label: 'PM planning', path: '/planning', icon: CalendarClock },
      { label: 'PM templates', path: '/templates', icon: ListChecks },
      { label: 'Inventory', path: '/inventory', icon: Package },
    ],
  },
  {
    title: 'Billing',
    links: [
      { label: 'Ready to bill', path: '/billing', icon: ClipboardCheck },
      { label: 'Invoices', path: '/invoices', icon: FileText },
      { label: 'Payments', path: '/payments', icon: Banknote },
      { label: 'Receivables', path: '/receivables', icon: Hourglass },
    ],
  },
  {
    title: 'Company',
    links: [
      { label: 'Reports', path: '/reports', icon: ChartColumn },
      { label: 'Import', path: '/import', icon: Upload },
      { label: 'Accounts', path: '/accounts', icon: Users, isAdminOnly: true },
      {
        label: 'Data deletion',
        path: '/deletion-requests',
        icon: UserX,
        isAdminOnly: true,
        pendingList: { path: '/users', query: { hasDeletionRequest: true } },
      },
      { label: 'Settings', path: '/settings', icon: Settings, isAdminOnly: true },
    ],
  },
];
