import { useBeforeUnload, unstable_usePrompt as usePrompt } from 'react-router';

interface Props {
  message: string;
}

/** Asks before the user leaves the page, for as long as it is mounted. */
export function NavigationGuard({ message }: Props): null {
  useBeforeUnload(event => event.preventDefault());
  usePrompt({
    message,
    when: ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  });
  return null;
}
