-- The likeliest items for each line of a pasted list. The phone judges them: see features/ordering/paste-list.

create index on catalog_items using gin (folded_name extensions.gin_trgm_ops) with (gin_pending_list_limit = 128);

-- Finds items by the word that names the medicine, spelt right or nearly, and ranks them by the whole line.
create function private.likely_offers(pharmacy uuid, phrase text, qty integer) returns jsonb
language plpgsql stable as $$
declare
  anchor text := coalesce(substring(phrase from '[a-z]{3,}'), phrase);
  -- Below 5 letters, trigram similarity can't distinguish a typo from another word.
  misspelt text := case when length(anchor) >= 5 then anchor end;
  -- One regular expression per remaining term: a word matches by its 5-letter prefix, a number only in full.
  terms text[] := array(
    select case when term ~ '^[0-9]' then '(^|[^0-9.])' || replace(term, '.', '\.') || '([^0-9.]|$)'
                else '(^| )' || regexp_replace(left(term, 5), '([a-z])([0-9])', '\1 ?\2') end
    from unnest(string_to_array(phrase, ' ')) as term
    where term <> anchor limit 8);
begin
  return to_jsonb(array(
    with typo_matches as materialized (
      select *, extensions.word_similarity(misspelt, folded_name) as anchor_score
      from catalog_items where misspelt operator(extensions.<%) folded_name and strpos(folded_name, anchor) = 0
    ), matches as (
      select * from typo_matches
      union all
      select *, case when strpos(folded_name, anchor) > 0 then 1 else 0.4::real end
      from catalog_items where search_text like '%' || anchor || '%' and id not in (select id from typo_matches)
    ), near as materialized (
      select id, supplier_id, folded_name, strength, maker, reg_no, unit, pack_size, price, in_stock, min_order_qty,
             2 * anchor_score + (select count(*) from unnest(terms) as term where search_text ~ term) as score
      from matches
      where not archived and supplier_id in (select id from suppliers where approved)
      order by score desc, length(folded_name), folded_name limit 300
    ), medicines as (
      select distinct on (folded_name, strength, maker, reg_no, unit, pack_size) id, seller,
             score + extensions.similarity(phrase, folded_name) / 2 as score,
             bool_or(exists (select from private.list_purchased_items(pharmacy) where catalog_item_id = near.id))
               over (partition by folded_name, strength, maker) as bought
      from near join private.sellers(pharmacy) as seller using (supplier_id)
      order by folded_name, strength, maker, reg_no, unit, pack_size,
               in_stock desc, greatest(qty, min_order_qty) * price * (100 - seller.percent), id
    ), best as (
      select * from medicines order by score + bought::int * 0.5 desc, id limit 10
    )
    select private.offer_json(item, best.seller) || jsonb_build_object('bought', bought)
    from best join catalog_items as item using (id)
    order by score desc, item.folded_name, item.maker));
end $$;

create function public.list_candidates(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
begin
  perform private.check_lines(input -> 'lines', 50);
  -- One wrong letter in a short name leaves only about this share of its trigrams.
  perform set_config('pg_trgm.word_similarity_threshold', '0.4', true);
  return jsonb_build_object('candidates', array(
    select case when phrase = '' then '[]' else private.likely_offers(me.pharmacy_id, phrase, qty) end
    from rows from (jsonb_to_recordset(input -> 'lines') as (words prose, qty positive_quantity))
         with ordinality as line (words, qty, line_index),
         private.fold_for_search(words) as phrase
    order by line_index));
end $$;

grant execute on function public.list_candidates to authenticated;
