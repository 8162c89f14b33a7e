import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** Returns a flag and the function that sets it. Leaving the `ProfileEdit` screen clears it. */
export function useIsAddingProfile(): [boolean, () => void] {
  const navigationContainer = useContext(NavigationContainerRefContext);
  const [isAddingProfile, setIsAddingProfile] = useState(false);

  useEffect(
    () =>
      navigationContainer?.addListener('state', () => {
        if (navigationContainer.getCurrentRoute()?.name !== 'ProfileEdit') {
          setIsAddingProfile(false);
        }
      }),
    [navigationContainer],
  );

  return [isAddingProfile, () => setIsAddingProfile(true)];
}
