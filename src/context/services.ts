// Carries the app's services, and the signed-in member's, down to the hooks.
import { createContext, use } from 'react';
import type { AppServices } from '@/services/appServices';
import type { MemberServices } from '@/services/memberServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const MemberServicesContext = createContext<MemberServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices needs Providers above it');
  return services;
}

export function useMember(): MemberServices {
  const member = use(MemberServicesContext);
  if (!member) throw new Error('useMember is for screens that only a signed-in member reaches');
  return member;
}
