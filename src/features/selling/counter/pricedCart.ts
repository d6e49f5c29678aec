import { create } from 'zustand';

import { today } from '@/lib/clock';
import { useShelf } from '@/store/shelf';

import { useCart } from './cart';
import { priceCart } from './pricing';

const priceCurrentCart = () => priceCart(useCart.getState(), useShelf.getState().products, today());

/** The cart at current prices. Components select their own part of it, so a change re-renders only that part. */
export const usePricedCart = create(priceCurrentCart);

/** Runs when the cart or the stock changes. Call it when the day changes. */
export const repriceCart = () => usePricedCart.setState(priceCurrentCart());

useCart.subscribe(repriceCart);
useShelf.subscribe(repriceCart);
