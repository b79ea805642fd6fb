import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../../auth/accountSelectors';
import { selectIsPremium } from '../premiumSelectors';

/** Closes the focused screen when a free account becomes premium. A sign-in does not close it. */
export function useGoBackOnUpgrade() {
  const navigation = useNavigation();
  const hasUser = useSelector((state) => Boolean(selectUser(state)));
  const isPremium = useSelector(selectIsPremium);
  const wasFreeAccount = useRef(false);

  useEffect(() => {
    if (wasFreeAccount.current && isPremium && navigation.isFocused()) {
      navigation.goBack();
    }
    wasFreeAccount.current = hasUser && !isPremium;
  }, [hasUser, isPremium, navigation]);
}
