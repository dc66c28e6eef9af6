<script setup lang="ts">
import { computed } from 'vue'
import ProductGrid from '@/components/buying/ProductGrid.vue'
import PageSection from '@/components/kit/PageSection.vue'
import { useText } from '@/components/useText'
import { useProductsById } from '@/composables/buying/useProductsById'
import { useLiveQuery } from '@/composables/data/useLiveQuery'
import { useSession } from '@/composables/session/useSession'
import { homeText } from '@/utils/locales/home'
import type { Purchase } from '@/utils/model/buying'

const SHOWN = 4

const { t } = useText(homeText)
const session = useSession()
const purchases = useLiveQuery<Purchase>(() => ({
  collection: `users/${session.user.id}/purchases`,
  orderBy: [
    ['times', 'desc'],
    ['lastAt', 'desc'],
  ],
  limit: SHOWN,
}))
const { items } = useProductsById(() => purchases.items.value.map(({ id }) => id))
const products = computed(() => items.value.filter((product) => product.active))
</script>

<template>
  <PageSection v-if="products.length > 0" :title="t('boughtOften')">
    <ProductGrid :products="products" :label="t('boughtOften')" tiles />
  </PageSection>
</template>
