create table public.news_items (
  id uuid primary key default gen_random_uuid(),
  -- The name of the file it was published from, so that publishing the file again corrects the article.
  slug label unique,
  title label not null,
  body text not null check (private.within(length(body), 1, 100000, 'text')),
  published_at timestamptz not null default now()
);
create index on news_items (published_at desc, id desc);

alter table news_items enable row level security;

grant select on news_items to authenticated;
grant select, insert, update, delete on news_items to service_role;

create policy "members read published news" on news_items for select to authenticated
  using (published_at <= now() and (select (private.me()).id) is not null);

create function private.news_page(after jsonb, page_size integer) returns jsonb
language plpgsql stable as $$
begin
  return (
    select jsonb_build_object(
      'rows', coalesce(jsonb_agg(page order by published_at desc, id desc), '[]'),
      'next', case when count(*) = page_size then jsonb_agg(page order by published_at, id) -> 0 end)
    from (
      -- About a thousand characters are read in a minute.
      select id, title, published_at, ceil(length(body) / 1000.0) as minutes from news_items
      where published_at <= now()
        and (after ->> 'id' is null
             or (published_at, id) < ((after ->> 'published_at')::timestamptz, (after ->> 'id')::uuid))
      order by published_at desc, id desc limit page_size
    ) as page);
end $$;

create function public.list_news(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  perform private.caller('owner', 'staff', 'supplier');
  return private.news_page(input -> 'after', 30);
end $$;

create function public.news_article(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  article news_items;
begin
  perform private.caller('owner', 'staff', 'supplier');
  select * into article from news_items where id = (input ->> 'id')::uuid and published_at <= now();
  if not found then
    perform private.refuse('not_found');
  end if;
  return to_jsonb(article);
end $$;

grant execute on function public.list_news, public.news_article to authenticated;
