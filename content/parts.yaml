# Splits are derived from KanjiVG (CC BY-SA 3.0) and adapted to the modern shapes. They serve memory, not etymology.
names:
  氵: water | air | ရေ
  水: water | air | ရေ
  氺: water | air | ရေ
  亻: person | orang | လူ
  人: person | orang | လူ
  扌: hand | tangan | လက်
  手: hand | tangan | လက်
  忄: heart | hati | နှလုံး
  心: heart | hati | နှလုံး
  ⺗: heart | hati | နှလုံး
  衤: clothes | baju | အဝတ်
  衣: clothes | baju | အဝတ်
  ⺤: claw | cakar | လက်သည်း
  ⺌: small | kecil | သေး
  小: small | kecil | သေး
  冫: ice | es | ရေခဲ
  巛: river | sungai | မြစ်
  川: river | sungai | မြစ်
  龍: dragon | naga | နဂါး
  竜: dragon | naga | နဂါး
  艹: grass | rumput | မြက်
  ノ: slash | garis miring | မျဉ်းစောင်း
  ⻌: road | jalan | လမ်း
  宀: roof | atap | အမိုး
  冖: cover | tudung | အုပ်ဆောင်း
  刂: knife | pisau | ဓားမြှောင်
  隹: small bird | burung kecil | ငှက်ကလေး
  丷: feelers | sungut | ဦးမှင်
  亠: lid | tutup panci | အဖုံး
  ⻖: hill | bukit | တောင်ကုန်း
  攵: cane | rotan | ကြိမ်လုံး
  禾: rice stalk | padi | စပါးပင်
  ⺕: fingers | jari | လက်ချောင်း
  冂: frame | bingkai | ဘောင်
  丶: dot | titik | အစက်
  尸: lying body | tubuh berbaring | လဲနေတဲ့ကိုယ်
  儿: legs | tungkai | ခြေတံ
  戈: halberd | tombak kait | လှံချိတ်
  厶: triangle | segitiga | တြိဂံ
  广: shed | pondok | အဖီ
  丨: rod | tongkat | တုတ်
  頁: head | kepala | ခေါင်း
  厂: cliff | tebing | ချောက်ကမ်းပါး
  罒: net | jaring | ပိုက်ကွန်
  灬: flames | kobaran | မီးတောက်
  夂: slow foot | kaki lamban | နှေးတဲ့ခြေ
  彳: step | langkah | ခြေလှမ်း
  丰: leafy stalk | tangkai berdaun | ရွက်ညှာ
  匕: spoon | sendok | ဇွန်း
  䒑: seedbed | persemaian | ပျိုးခင်း
  幺: short thread | benang pendek | ချည်စ
  ⺍: sparks | percikan | မီးပွား
  乚: hook | kail | ချိတ်
  酉: sake jar | guci arak | အရက်အိုး
  彡: bristles | bulu sikat | မွေးကြမ်း
  疒: sickbed | ranjang sakit | လူနာကုတင်
  殳: club | gada | တင်းပုတ်
  ク: crouching figure | orang jongkok | ကုန်းနေသူ
  亼: tent | tenda | ရွက်ဖျင်တဲ
  囗: enclosure | pagar keliling | ခြံဝင်း
  勹: hug | pelukan | ပွေ့ဖက်
  艮: stare | tatapan | စိုက်ကြည့်
  ⺨: beast | binatang | သားကောင်
  礻: altar | altar | ပူဇော်စင်
  ⻏: town | kota | မြို့
  乂: shears | gunting | ကတ်ကြေး
  卜: crack | retakan | အက်ကြောင်း
  几: table | meja | စားပွဲ
  戊: battle-axe | kapak perang | စစ်ပုဆိန်
  飠: food | makanan | အစာ
  甫: rice shoot | bibit padi | ပျိုးပင်
  豕: pig | babi | ဝက်
  ナ: left hand | tangan kiri | ဘယ်လက်
  覀: basket | keranjang | ခြင်း
  丂: bent twig | ranting bengkok | ကိုင်းကောက်
  廾: two hands | dua tangan | လက်နှစ်ဖက်
  疋: bolt of cloth | gulungan kain | အထည်လိပ်
  虍: tiger | harimau | ကျား
  莫: dusk | senja | ဆည်းဆာ
  卩: seal | stempel | တံဆိပ်တုံး
  云: vapour | kabut | အငွေ့
  其: winnowing tray | tampah | စကော
  マ: folded ribbon | pita terlipat | ဖဲကြိုးခေါက်
  昜: sunbeams | sinar mentari | နေရောင်ခြည်
  㔾: kneeling figure | orang berlutut | ဒူးထောက်သူ
  匚: box | kotak | သေတ္တာ
  圭: jade tablet | lempeng giok | ကျောက်စိမ်းပြား
  㠯: mounds | gundukan | မြေစာပုံ
  歹: skeleton | kerangka | အရိုးစု
  辰: clam | kerang besar | ယောက်သွား
  韋: tanned hide | kulit samak | နယ်ပြီးသားရေ
  亥: boar | babi hutan | တောဝက်
  聿: brush | kuas | စုတ်တံ
  乍: adze | beliung | ပဲခွပ်
  亦: armpits | ketiak | ချိုင်း
  壬: spindle | gelendong | ဗိုင်းလိပ်
  咼: joint | sendi | အဆစ်
  凵: pit | lubang galian | ကျင်း
  开: gate bar | palang pintu | တံခါးကျင်
  廿: twenty | dua puluh | နှစ်ဆယ်
  丗: thirty | tiga puluh | သုံးဆယ်
  兀: stool | bangku | ခွေးခြေ
  禺: monkey | monyet | မျောက်
  舛: dancing feet | kaki menari | ကနေတဲ့ခြေ
  亅: barb | kait | ဆူးချိတ်
  耂: old man | kakek | အဘိုးအို
  冓: scaffold | perancah | ငြမ်း
  也: snake | ular | မြွေ
  爻: crossed sticks | lidi bersilang | ကြက်ခြေခတ်တုတ်
  弋: stake | pasak | ငုတ်
  勺: ladle | centong | ယောက်ချို
  ⺦: split log | kayu belah | ထင်းခြမ်း
  坴: clods | bongkahan tanah | မြေစိုင်ခဲ
  并: pair | pasangan | အတွဲ
  畐: full jug | kendi penuh | အိုးပြည့်
  卯: hare | kelinci | ယုန်
  尞: bonfire | api unggun | မီးပုံ
  廴: long stride | langkah panjang | ခြေလှမ်းကျဲ
  屰: headstand | orang terbalik | ဇောက်ထိုး
  丩: twisted rope | tali pilin | ကြိုးကျစ်
  卬: upturned face | wajah mendongak | မော့ကြည့်သူ
  壴: drum | gendang | ဗုံ
  隶: caught tail | ekor tertangkap | ဆွဲထားတဲ့အမြီး
  耒: plough | bajak | ထွန်
  豸: badger | musang | ခွေးတူဝက်တူ
  而: beard | janggut | မုတ်ဆိတ်
  夭: dancer | penari | ကချေသည်
  巴: swirl | pusaran | ဝဲ
  禸: paw print | jejak cakar | ခွာရာ
  复: way back | jalan pulang | အပြန်လမ်း
  敝: rags | kain compang-camping | အဝတ်စုတ်
  勿: streamers | umbul-umbul | တံခွန်
  于: bent pole | galah bengkok | ဝါးလုံးကောက်
  コ: staple | staples | ချုပ်အပ်
  夬: thumb ring | cincin jempol | လက်မစွပ်
  鬲: cauldron | kuali | ဒယ်အိုး
  气: steam | uap | ရေနွေးငွေ့
  喬: tower | menara | မျှော်စင်
  乃: slack string | tali kendur | ကြိုးလျော့
  尤: crooked leg | kaki bengkok | ခြေကောက်
  瓜: melon | melon | သခွားမွှေး
  ユ: crank | engkol | လက်လှည့်တံ
  フ: bent nail | paku bengkok | သံကောက်
  朿: thorn | duri | ဆူး
  之: winding path | jalan berliku | လမ်းကောက်
  釆: animal track | jejak hewan | သားကောင်ခြေရာ
  癶: spread feet | kaki mengangkang | ခြေကား
  弗: bound sticks | ikatan lidi | တုတ်စည်း
  菐: brushwood | kayu bakar | ထင်းခြောက်
  彑: snout | moncong | နှုတ်သီး
  兪: canoe | sampan | လောင်းလှေ
  旡: turned head | kepala berpaling | လှည့်ထားတဲ့ခေါင်း
  ヰ: stilts | egrang | ဝါးခြေထောက်
  丑: fist | kepalan | လက်သီး
  口: mouth | mulut | ပါးစပ်
  木: tree | pohon | သစ်ပင်
  一: one | satu | တစ်
  土: soil | tanah | မြေ
  日: sun | matahari | နေ
  月: moon | bulan | လ
  言: words | kata | စကား
  糸: thread | benang | ချည်
  十: ten | sepuluh | တစ်ဆယ်
  女: woman | perempuan | မိန်းမ
  貝: shell | kerang | ခရု
  又: again | lagi | နောက်တစ်ခါ
  田: rice field | sawah | လယ်
  金: gold | emas | ရွှေ
  力: power | tenaga | အား
  立: stand | berdiri | မတ်တတ်ရပ်
  寸: inch | inci | လက်မ
  大: big | besar | ကြီး
  王: king | raja | ဘုရင်
  八: eight | delapan | ရှစ်
  目: eye | mata | မျက်စိ
  山: mountain | gunung | တောင်
  竹: bamboo | bambu | ဝါး
  巾: cloth | lap | ပဝါ
  米: rice | beras | ဆန်
  夫: husband | suami | ခင်ပွန်း
  二: two | dua | နှစ်
  車: car | mobil | ကား
  方: direction | arah | ဘက်
  石: stone | batu | ကျောက်
  羊: sheep | domba | သိုး
  白: white | putih | အဖြူ
  止: stop | berhenti | ရပ်
  火: fire | api | မီး
  虫: insect | serangga | ပိုးကောင်
  子: child | anak | ကလေး
  工: craft | kerajinan | လက်မှု
  門: gate | gerbang | ဂိတ်တံခါး
  雨: rain | hujan | မိုး
  兄: elder brother | abang | အစ်ကို
  刀: sword | pedang | ဓား
  己: oneself | diri sendiri | မိမိ
  斤: axe | kapak | ပုဆိန်
  戸: door | pintu | တံခါး
  士: warrior | kesatria | သူရဲကောင်း
  弓: bow | busur | လေး
  欠: lack | kurang | ချို့တဲ့
  皿: plate | piring | ပန်းကန်
  馬: horse | kuda | မြင်း
  丁: block | blok | အကွက်
  古: old | lama | ဟောင်း
  足: foot | kaki | ခြေထောက်
  音: sound | bunyi | အသံ
  干: dry | kering | ခြောက်သွေ့
  矢: arrow | panah | မြား
  由: reason | alasan | အကြောင်းပြချက်
  中: middle | tengah | အလယ်
  旦: dawn | fajar | အရုဏ်
  九: nine | sembilan | ကိုး
  且: moreover | lagi pula | ထို့ပြင်
  穴: hole | lubang | အပေါက်
  夕: evening | petang | ညနေ
  井: well | sumur | ရေတွင်း
  示: show | menunjukkan | ပြ
  耳: ear | telinga | နား
  牛: cow | sapi | နွား
  各: each | masing-masing | အသီးသီး
  臣: retainer | abdi | အမတ်
  里: village | desa | ရွာ
  少: few | sedikit | နည်း
  者: someone | seseorang | ပုဂ္ဂိုလ်
  共: together | bersama | အတူ
  反: oppose | melawan | ဆန့်ကျင်
  見: see | melihat | မြင်
  天: sky | langit | ကောင်းကင်
  林: grove | hutan kecil | တောအုပ်
  冊: volume | jilid | စာအုပ်တွဲ
  三: three | tiga | သုံး
  尺: ruler | penggaris | ပေတံ
  午: noon | tengah hari | မွန်းတည့်
  用: use | guna | အသုံး
  舟: boat | perahu | လှေ
  犬: dog | anjing | ခွေး
  亡: perish | binasa | ကွယ်လွန်
  氏: clan | marga | မျိုးနွယ်
  辛: spicy | pedas | စပ်
  寺: temple | kuil | ဘုရားကျောင်း
  次: next | berikutnya | နောက်တစ်ခု
  今: now | sekarang | အခု
  行: go | pergi | သွား
  走: run | berlari | ပြေး
  友: friend | teman | သူငယ်ချင်း
  羽: feathers | bulu burung | ငှက်တောင်
  可: possible | bisa | ဖြစ်နိုင်
  舌: tongue | lidah | လျှာ
  早: early | awal | စော
  支: support | menopang | ထောက်ကန်
  品: goods | barang | ကုန်ပစ္စည်း
  非: wrong | keliru | မှား
  生: life | hidup | အသက်
  余: leftovers | sisa | အပိုအလျှံ
  召: summon | memanggil | ဆင့်ခေါ်
  青: blue | biru | အပြာ
  束: bundle | ikat | အစည်း
  豆: bean | kacang | ပဲ
  東: east | timur | အရှေ့
  皮: skin | kulit | အရေခွံ
  分: divide | membagi | ခွဲ
  奇: strange | aneh | ထူးဆန်း
  匂: scent | bau | ရနံ့
  主: master | tuan | သခင်
  至: reach | mencapai | ဆိုက်ရောက်
  自: self | diri | ကိုယ်တိုင်
  果: fruit | buah | အသီး
  文: writing | tulisan | စာ
  鬼: demon | setan | ဘီလူး
  毎: every | setiap | တိုင်း
  比: compare | membandingkan | နှိုင်းယှဉ်
  交: mingle | berbaur | ရောယှက်
  合: fit | cocok | ကိုက်ညီ
  凶: bad luck | sial | ကံဆိုး
  同: same | sama | တူ
  重: heavy | berat | လေးလံ
  昔: long ago | dahulu | ရှေးတုန်းက
  台: platform | panggung | စင်
  丸: round | bulat | လုံးဝိုင်း
  未: not yet | belum | မဖြစ်သေး
  千: thousand | seribu | တစ်ထောင်
  尚: esteem | menjunjung | မြတ်နိုး
  正: correct | benar | မှန်
  六: six | enam | ခြောက်
  良: good | baik | ကောင်း
  申: report | melapor | လျှောက်တင်
  曽: formerly | pernah | ယခင်က
  谷: valley | lembah | ချိုင့်ဝှမ်း
  兆: omen | pertanda | နိမိတ်
  包: wrap | membungkus | ထုပ်
  令: command | perintah | အမိန့်
  区: district | distrik | ရပ်ကွက်
  公: public | umum | အများပြည်သူ
  兼: combine | merangkap | ပူးတွဲ
  元: origin | asal | မူလ
  監: oversee | mengawasi | ကြီးကြပ်
  凡: ordinary | biasa | သာမန်
  句: phrase | frasa | စကားစု
  京: capital | ibu kota | မြို့တော်
  旨: gist | inti sari | ဆိုလိုရင်း
  鳥: bird | burung | ငှက်
  玄: dark | gelap | မှောင်
  乙: second | kedua | ဒုတိယ
  玉: jewel | permata | ရတနာ
  責: blame | menyalahkan | အပြစ်တင်
  肖: likeness | kemiripan | ပုံတူ
  司: administer | mengurus | စီမံ
  予: beforehand | sebelumnya | ကြိုတင်
  直: straight | lurus | တည့်တည့်
  有: have | punya | ရှိ
  七: seven | tujuh | ခုနစ်
  曲: bend | membelok | ကွေး
  占: fortune-telling | ramalan | ဗေဒင်
  缶: can | kaleng | သံဘူး
  必: without fail | pasti | မုချ
  及: extend to | menjangkau | လက်လှမ်းမီ
  免: exempt | bebas dari | ကင်းလွတ်
  旧: old times | masa lalu | ခေတ်ဟောင်း
  因: cause | sebab | အကြောင်းရင်း
  軍: army | tentara | စစ်တပ်
  呂: spine | tulang punggung | ကျောရိုး
  意: mind | pikiran | စိတ်
  斗: dipper | gayung | ရေမှုတ်
  固: hard | keras | မာ
  化: transform | menjelma | အသွင်ပြောင်း
  牙: fang | taring | အစွယ်
  皆: everyone | semua orang | လူတိုင်း
  去: leave | meninggalkan | ထွက်ခွာ
  骨: bone | tulang | အရိုး
  市: market | pasar | ဈေး
  赤: red | merah | အနီ
  享: enjoy | menikmati | ခံစား
  臼: mortar | lesung | ဆုံ
  朱: vermilion | merah jingga | ဟင်္သပဒါး
  官: official | pejabat | အရာရှိ
  義: justice | keadilan | တရားမျှတမှု
  魚: fish | ikan | ငါး
  呉: kimono cloth | kain kimono | ကီမိုနိုအထည်
  屈: stoop | membungkuk | ကုန်း
  能: ability | kemampuan | စွမ်းရည်
  系: lineage | silsilah | မျိုးရိုး
  更: renew | memperbarui | အသစ်လဲ
  岡: ridge | punggung bukit | တောင်ကြော
  采: dice | dadu | အန်စာတုံး
  斉: in unison | serentak | တညီတညာ
  才: talent | bakat | ပါရမီ
  叔: uncle | paman | ဦးလေး
  周: circuit | keliling | ပတ်လည်
  上: up | atas | အပေါ်
  屯: barracks | barak | စစ်တန်းလျား
  了: finish | selesai | ပြီးဆုံး
  歩: walk | berjalan | လမ်းလျှောက်
  童: youngster | bocah | ကလေးငယ်
  成: become | menjadi | ဖြစ်လာ
  番: number | nomor | နံပါတ်
  垂: droop | terkulai | တွဲကျ
  折: fold | melipat | ခေါက်
  単: simple | sederhana | ရိုးရှင်း
  相: mutual | saling | အပြန်အလှန်
  是: just so | tepat | ဟုတ်မှန်
  失: lose | kehilangan | ဆုံးရှုံး
  長: long | panjang | ရှည်
  半: half | setengah | တစ်ဝက်
  付: attach | menempel | ကပ်
  麻: hemp | rami | ပိုက်ဆံလျှော်
  列: row | barisan | အတန်း
  貴: precious | berharga | အဖိုးတန်
  員: member | anggota | အဖွဲ့ဝင်
  景: scenery | pemandangan | ရှုခင်း
  央: centre | pusat | ဗဟို
  永: eternity | abadi | ထာဝရ
  色: colour | warna | အရောင်
  甲: armour | zirah | ချပ်ဝတ်
  家: house | rumah | အိမ်
  加: add | menambah | ပေါင်းထည့်
  我: me | aku | ငါ
  角: horn | tanduk | ချို
  既: already | sudah | ပြီးနှင့်
  広: wide | luas | ကျယ်
  丘: knoll | bukit kecil | ကုန်းမို့
  害: harm | celaka | ဘေး
  父: father | ayah | အဖေ
  甚: extreme | amat | အလွန်အကျွံ
  原: meadow | padang | လွင်ပြင်
  布: fabric | kain | ပိတ်စ
  疑: doubt | ragu | သံသယ
  吉: good luck | mujur | ကံကောင်း
  求: seek | mencari | ရှာဖွေ
  身: body | badan | ကိုယ်ခန္ဓာ
  巨: giant | raksasa | ဧရာမ
  孝: filial duty | bakti | မိဘကျေးဇူးဆပ်
  敬: respect | hormat | လေးစား
  出: go out | keluar | ထွက်
  革: leather | bahan kulit | သားရေ
  動: move | bergerak | လှုပ်ရှား
  君: you | kamu | မင်း
  建: build | membangun | ဆောက်
  五: five | lima | ငါး
  告: announce | mengumumkan | ကြေညာ
  甘: sweet | manis | ချိုမြိန်
  左: left | kiri | ဘယ်ဘက်
  取: take | mengambil | ယူ
  祭: festival | festival | ပွဲတော်
  斬: behead | memenggal | ခုတ်ဖြတ်
  式: ceremony | upacara | အခမ်းအနား
  幸: happiness | bahagia | ချမ်းမြေ့မှု
  与: give | memberi | ပေး
  矛: spear | tombak | လှံ
  充: fill | mengisi | ဖြည့်
  百: hundred | seratus | တစ်ရာ
  章: chapter | bab | အခန်းကဏ္ဍ
  升: measuring box | takaran | ပြည်တောင်း
  争: quarrel | bertengkar | ရန်ဖြစ်
  定: decide | menetapkan | သတ်မှတ်
  真: truth | kebenaran | အမှန်တရား
  具: tool | alat | ကိရိယာ
  宗: religion | agama | ဘာသာတရား
  居: reside | tinggal | နေထိုင်
  全: whole | seluruh | အားလုံး
  泉: spring | mata air | စမ်းရေ
  善: virtue | kebajikan | ကောင်းမှု
  曹: sergeant | sersan | တပ်ကြပ်
  壮: robust | gagah | သန်မာ
  則: rule | aturan | စည်းကမ်း
  売: sell | menjual | ရောင်း
  太: fat | gemuk | ဝ
  本: book | buku | စာအုပ်
  異: different | berbeda | ကွဲပြား
  代: substitute | pengganti | အစားထိုး
  弔: mourn | berkabung | ဝမ်းနည်းကြေကွဲ
  若: young | muda | ငယ်
  炎: blaze | nyala api | မီးလျှံ
  朝: morning | pagi | မနက်
  平: flat | datar | ပြန့်
  廷: court | mahkamah | တရားရုံး
  帝: emperor | kaisar | ဧကရာဇ်
  育: bring up | membesarkan | ပြုစုပျိုးထောင်
  奴: servant | hamba | အစေခံ
  秀: excel | unggul | ထူးချွန်
  母: mother | ibu | အမေ
  万: ten thousand | sepuluh ribu | တစ်သောင်း
  苗: seedling | bibit | အပင်ပေါက်
  内: inside | dalam | အတွင်း
  不: not | tidak | မဟုတ်
  某: so-and-so | si anu | တစ်စုံတစ်ယောက်
  般: general | lazim | ယေဘုယျ
  毛: fur | bulu | အမွေး
  票: ballot | surat suara | မဲပြား
  丙: third | ketiga | တတိယ
  復: restore | memulihkan | ပြန်ကောင်း
  奉: offer up | mempersembahkan | ဆက်ကပ်
  黒: black | hitam | အမည်း
  男: man | laki-laki | ယောက်ျား
  利: profit | untung | အကျိုးအမြတ်
  鹿: deer | rusa | သမင်
  亜: Asia | Asia | အာရှ
  屋: shop | toko | ဆိုင်
  安: cheap | murah | ဈေးပေါ
  尉: lieutenant | letnan | ဗိုလ်
  多: many | banyak | များ
  委: entrust | memercayakan | လွှဲအပ်
  完: complete | lengkap | ပြည့်စုံ
  夜: night | malam | ည
  豊: plentiful | berlimpah | ပေါကြွယ်
  黄: yellow | kuning | အဝါ
  何: what | apa | ဘာ
  戒: warn | memperingatkan | သတိပေး
  介: go-between | perantara | ကြားခံ
  会: meet | bertemu | တွေ့ဆုံ
  客: guest | tamu | ဧည့်သည်
  乞: beg | mengemis | တောင်းရမ်း
  串: skewer | tusuk sate | တံစို့
  貫: pierce | menembus | ထိုးဖောက်
  感: feeling | perasaan | ခံစားချက်
  間: interval | sela | အကြား
  厄: misfortune | kemalangan | ဂြိုဟ်ဆိုး
  幾: how many | berapa | ဘယ်နှခု
  光: light | cahaya | အလင်း
  為: deed | perbuatan | အပြုအမူ
  虚: void | hampa | ဟာလာဟင်းလင်း
  契: pledge | ikrar | ကတိ
  却: reject | menolak | ပယ်ချ
  処: deal with | menangani | ကိုင်တွယ်
  郷: hometown | kampung halaman | ဇာတိ
  禁: forbid | melarang | တားမြစ်
  頃: around then | sekitar waktu itu | အချိန်လောက်
  刑: punishment | hukuman | ပြစ်ဒဏ်
  息: breath | napas | ထွက်သက်
  巻: scroll | gulungan | စာလိပ်
  県: prefecture | prefektur | ခရိုင်
  南: south | selatan | တောင်ဘက်
  敢: daring | nekat | စွန့်စား
  雇: hire | mempekerjakan | အလုပ်ခန့်
  卸: wholesale | grosir | လက်ကား
  侯: marquis | adipati | မြို့စား
  荒: rough | kasar | ကြမ်း
  空: empty | kosong | ဗလာ
  高: tall | tinggi | မြင့်
  考: think | berpikir | စဉ်းစား
  要: need | perlu | လိုအပ်
  入: enter | masuk | ဝင်
  昆: swarm | kerumunan serangga | ပိုးအုပ်
  最: most | paling | အဆုံးစွန်
  察: guess | menduga | မှန်းဆ
  参: visit | berkunjung | သွားရောက်
  吏: clerk | pegawai | စာရေး
  志: ambition | cita-cita | ရည်မှန်းချက်
  易: easy | mudah | လွယ်
  以: by means of | dengan | အားဖြင့်
  疾: disease | penyakit | ရောဂါ
  射: shoot | menembak | ပစ်
  庶: common folk | rakyat jelata | အရပ်သား
  右: right | kanan | ညာဘက်
  守: protect | menjaga | စောင့်ရှောက်
  需: demand | permintaan | ဝယ်လိုအား
  受: receive | menerima | လက်ခံ
  秋: autumn | musim gugur | ဆောင်းဦး
  冬: winter | musim dingin | ဆောင်း
  血: blood | darah | သွေး
  就: take a post | menjabat | တာဝန်ယူ
  州: province | provinsi | ပြည်နယ်
  従: obey | patuh | နာခံ
  宿: inn | penginapan | တည်းခိုခန်း
  盾: shield | perisai | ဒိုင်း
  旬: ten days | sepuluh hari | ဆယ်ရက်
  尊: revere | memuliakan | ကြည်ညို
  賞: prize | hadiah | ဆု
  将: commander | panglima | စစ်သူကြီး
  昭: shining | cemerlang | တောက်ပ
  焦: scorch | hangus | တူး
  乗: ride | naik | စီး
  属: belong | tergolong | သက်ဆိုင်
  新: new | baru | အသစ်
  匹: small animal | hewan kecil | အကောင်ငယ်
  登: climb | mendaki | တက်
  頼: rely | mengandalkan | အားကိုး
  久: long time | waktu lama | ကြာမြင့်
  妻: wife | istri | ဇနီး
  制: control | kendali | ထိန်းချုပ်
  星: star | bintang | ကြယ်
  切: cut | memotong | ဖြတ်
  即: at once | seketika | ချက်ချင်း
  先: ahead | duluan | အရင်
  替: swap | menukar | လဲလှယ်
  前: front | depan | ရှေ့
  斥: repel | mengusir | တွန်းလှန်
  倉: storehouse | lumbung | ကျီ
  死: death | mati | သေခြင်း
  象: elephant | gajah | ဆင်
  蔵: warehouse | gudang | ဂိုဒေါင်
  孫: grandchild | cucu | မြေး
  帯: sash | sabuk | ခါးစည်း
  灰: ash | abu | ပြာ
  延: prolong | memperpanjang | အချိန်ဆွဲ
  段: stairs | tangga | လှေကားထစ်
  回: turn | berputar | လည်
  知: know | tahu | သိ
  畜: livestock | ternak | မွေးမြူရေးတိရစ္ဆာန်
  寿: long life | panjang umur | အသက်ရှည်
  徴: sign | tanda | လက္ခဏာ
  任: duty | tugas | တာဝန်
  隊: squad | regu | တပ်စု
  亭: pavilion | pendopo | ဇရပ်
  貞: faithful | setia | သစ္စာရှိ
  呈: present | menyajikan | တင်ဆက်
  尼: nun | biarawati | သီလရှင်
  弱: weak | lemah | အားနည်း
  度: degree | derajat | ဒီဂရီ
  到: arrive | tiba | ရောက်
  卓: desk | meja tulis | စာရေးခုံ
  唐: Tang China | Tiongkok Tang | ထန်ခေတ်တရုတ်
  道: way | jalur | လမ်းကြောင်း
  首: neck | leher | လည်ပင်း
  下: down | bawah | အောက်
  雲: cloud | awan | တိမ်
  迷: stray | tersesat | လမ်းပျောက်
  刃: blade | mata pisau | ဓားသွား
  忍: endure | menahan | သည်းခံ
  念: wish | niat | ဆန္ဒ
  然: naturally | sewajarnya | သဘာဝအတိုင်း
  農: farming | pertanian | လယ်ယာ
  波: wave | ombak | လှိုင်း
  発: set off | berangkat | စတင်ထွက်
  北: north | utara | မြောက်ဘက်
  暴: violence | kekerasan | အကြမ်းဖက်
  伐: fell | menebang | ခုတ်လှဲ
  片: piece | kepingan | အပိုင်းအစ
  敏: nimble | gesit | ဖျတ်လတ်
  卑: lowly | hina | နိမ့်ကျ
  表: surface | permukaan | မျက်နှာပြင်
  兵: soldier | prajurit | စစ်သား
  瓦: roof tile | genting | အုတ်ကြွပ်
  並: line up | berjajar | တန်းစီ
  府: government | pemerintah | အစိုးရ
  肉: meat | daging | အသား
  胃: stomach | lambung | အစာအိမ်
  普: universal | merata | အနှံ့
  武: martial arts | bela diri | ကိုယ်ခံပညာ
  恵: blessing | berkah | ကောင်းချီး
  放: release | melepaskan | လွှတ်
  保: keep | memelihara | ထိန်းသိမ်း
  冒: risk | risiko | စွန့်စားမှု
  末: end | ujung | အဆုံး
  両: both | keduanya | နှစ်ဖက်လုံး
  民: citizens | rakyat | ပြည်သူ
  務: task | pekerjaan | အလုပ်တာဝန်
  明: bright | terang | လင်း
  名: name | nama | နာမည်
  麦: wheat | gandum | ဂျုံ
  面: mask | topeng | မျက်နှာဖုံး
  楽: fun | senang | ပျော်စရာ
  憂: sorrow | duka | သောက
  勇: courage | keberanian | သတ္တိ
  容: contain | memuat | ဆံ့
  世: world | dunia | လောက
  食: eat | makan | စား
  維: fibre | serat | အမျှင်
  風: wind | angin | လေ
  丈: height | tinggi badan | အရပ်
  思: thought | angan | အတွေး
  量: quantity | jumlah | ပမာဏ
  留: stay | menetap | တည်းနေ
  戻: return | kembali | ပြန်
  歯: tooth | gigi | သွား
  路: route | rute | ခရီးလမ်း
  郎: lad | pemuda | လုလင်
  宛: address | alamat | လိပ်စာ
  臭: stink | bau busuk | နံစော်
  執: grasp | menggenggam | ဆုပ်ကိုင်
  愛: love | cinta | အချစ်
  致: bring about | mengakibatkan | ဖြစ်စေ
splits:
  亜: 一 口 刂 一
  哀: 亠 口 衣
  愛: ⺤ 冖 心 夂
  挨: 扌 厶 矢
  悪: 亜 心
  握: 扌 屋
  圧: 厂 土
  扱: 扌 及
  宛: 宀 夕 㔾
  安: 宀 女
  暗: 日 音
  案: 安 木
  闇: 門 音
  以: 丨 丶 人
  位: 亻 立
  依: 亻 衣
  偉: 亻 韋
  囲: 囗 井
  委: 禾 女
  威: 戊 一 女
  尉: 尸 示 寸
  意: 音 心
  慰: 尉 心
  易: 日 勿
  椅: 木 奇
  為: 丶 ノ 勹 灬
  畏: 田 一 衣
  異: 田 共
  移: 禾 多
  維: 糸 隹
  緯: 糸 韋
  胃: 田 月
  萎: 艹 委
  衣: ""
  違: 韋 ⻌
  遺: 貴 ⻌
  医: 匚 矢
  井: ""
  域: 土 戈 口 一
  育: 亠 厶 月
  一: ""
  壱: 士 冖 匕
  逸: 免 ⻌
  稲: 禾 ⺤ 旧
  茨: 艹 次
  芋: 艹 于
  印: ノ 丨 二 卩
  咽: 口 因
  員: 口 貝
  因: 囗 大
  姻: 女 因
  引: 弓 丨
  飲: 飠 欠
  淫: 氵 ⺤ 壬
  院: ⻖ 完
  陰: ⻖ 今 云
  隠: ⻖ ⺤ ⺕ 心
  韻: 音 員
  右: ナ 口
  宇: 宀 于
  羽: ""
  雨: ""
  臼: ""
  渦: 氵 咼
  唄: 口 貝
  浦: 氵 甫
  運: 軍 ⻌
  雲: 雨 云
  餌: 飠 耳
  営: ⺍ 冖 呂
  影: 景 彡
  映: 日 央
  栄: ⺍ 冖 木
  永: 丶 水
  泳: 氵 永
  英: 艹 央
  衛: 行 韋
  詠: 言 永
  鋭: 金 丷 兄
  液: 氵 夜
  疫: 疒 殳
  益: 丷 一 八 皿
  駅: 馬 尺
  悦: 忄 丷 兄
  謁: 言 日 匂
  越: 走 戈
  閲: 門 丷 兄
  円: 冂 丨 一
  園: 囗 土 口 衣
  宴: 宀 日 女
  延: ノ 止 廴
  怨: 夕 㔾 心
  援: 扌 ⺤ 一 友
  沿: 氵 八 口
  演: 氵 宀 由 八
  炎: 火 火
  煙: 火 覀 土
  猿: ⺨ 土 口 衣
  縁: 糸 ⺕ 豕
  艶: 豊 色
  遠: 土 口 衣 ⻌
  鉛: 金 八 口
  塩: 土 人 口 皿
  汚: 氵 一 丂
  凹: ""
  央: 冂 大
  奥: ノ 冂 米 大
  往: 彳 主
  応: 广 心
  押: 扌 甲
  旺: 日 王
  横: 木 黄
  欧: 区 欠
  殴: 区 殳
  王: ""
  翁: 公 羽
  黄: 艹 一 由 八
  岡: 冂 䒑 山
  沖: 氵 中
  億: 亻 意
  屋: 尸 至
  憶: 忄 意
  臆: 月 意
  乙: ""
  俺: 亻 大 日 乚
  卸: 午 止 卩
  恩: 因 心
  温: 氵 日 皿
  穏: 禾 ⺤ ⺕ 心
  音: 立 日
  下: 一 卜
  化: 亻 匕
  仮: 亻 反
  何: 亻 可
  価: 亻 覀
  佳: 亻 圭
  加: 力 口
  可: 丁 口
  夏: 一 自 夂
  嫁: 女 家
  家: 宀 豕
  寡: 宀 頁 刀
  科: 禾 斗
  暇: 日 尸 コ 又
  果: 田 木
  架: 加 木
  歌: 可 可 欠
  河: 氵 可
  火: ""
  禍: 礻 咼
  稼: 禾 家
  箇: 竹 固
  花: 艹 化
  苛: 艹 可
  荷: 艹 何
  華: 艹 一 艹 丨
  菓: 艹 果
  課: 言 果
  貨: 化 貝
  過: 咼 ⻌
  蚊: 虫 文
  我: 手 戈
  牙: ""
  画: 一 由 凵
  芽: 艹 牙
  賀: 加 貝
  雅: 牙 隹
  餓: 飠 我
  介: 人 ノ 丨
  会: 人 云
  解: 角 刀 牛
  回: 囗 口
  塊: 土 鬼
  壊: 土 十 罒 衣
  快: 忄 夬
  怪: 忄 又 土
  悔: 忄 毎
  懐: 忄 十 罒 衣
  戒: 戈 廾
  拐: 扌 口 刀
  改: 己 攵
  械: 木 戒
  海: 氵 毎
  灰: 厂 火
  界: 田 介
  皆: 比 白
  絵: 糸 会
  開: 門 开
  階: ⻖ 皆
  貝: 目 八
  劾: 亥 力
  外: 夕 卜
  害: 宀 丰 口
  崖: 山 厂 圭
  慨: 忄 既
  概: 木 既
  涯: 氵 厂 圭
  蓋: 艹 去 皿
  街: 行 圭
  該: 言 亥
  骸: 骨 亥
  垣: 土 一 旦
  柿: 木 市
  嚇: 口 赤 赤
  各: 夂 口
  拡: 扌 広
  格: 木 各
  核: 木 亥
  殻: 士 冖 几 殳
  獲: ⺨ 艹 隹 又
  確: 石 冖 隹
  穫: 禾 艹 隹 又
  覚: ⺍ 冖 見
  角: ク 用
  較: 車 交
  郭: 享 ⻏
  閣: 門 各
  隔: ⻖ 鬲
  革: 廿 中 一
  学: ⺍ 冖 子
  岳: 丘 山
  楽: 白 冫 冫 木
  額: 客 頁
  顎: 口 口 丂 頁
  掛: 扌 圭 卜
  潟: 氵 臼 勹 灬
  割: 害 刂
  喝: 口 日 匂
  括: 扌 舌
  活: 氵 舌
  渇: 氵 日 匂
  滑: 氵 骨
  葛: 艹 日 勹 人
  褐: 衤 日 匂
  轄: 車 害
  且: 月 一
  株: 木 朱
  釜: 父 金
  鎌: 金 兼
  刈: 乂 刂
  瓦: ""
  乾: 十 早 乞
  冠: 冖 元 寸
  寒: 宀 井 八 冫
  刊: 干 刂
  勘: 甚 力
  勧: 午 隹 力
  巻: 丷 夫 己
  喚: 口 ク 冂 大
  堪: 土 甚
  完: 宀 元
  官: 宀 㠯
  寛: 宀 艹 見
  干: 一 十
  幹: 十 早 人 干
  患: 串 心
  感: 戊 一 口 心
  慣: 忄 貫
  憾: 忄 感
  換: 扌 ク 冂 大
  敢: 丁 耳 攵
  棺: 木 官
  款: 士 示 欠
  歓: 午 隹 欠
  汗: 氵 干
  漢: 氵 艹 口 夫
  環: 王 罒 口 衣
  甘: ""
  監: 臣 ノ 一 皿
  看: 手 目
  管: 竹 官
  簡: 竹 間
  緩: 糸 ⺤ 一 友
  缶: 午 山
  肝: 月 干
  艦: 舟 監
  観: 午 隹 見
  貫: 母 貝
  還: 罒 口 衣 ⻌
  鑑: 金 監
  間: 門 日
  閑: 門 木
  関: 門 丷 天
  陥: ⻖ ク 旧
  韓: 十 早 韋
  館: 飠 官
  丸: 九 丶
  含: 今 口
  岸: 山 厂 干
  玩: 王 元
  眼: 目 艮
  岩: 山 石
  頑: 元 頁
  顔: 立 厂 彡 頁
  願: 原 頁
  企: 人 止
  伎: 亻 支
  危: ク 厄
  喜: 士 口 䒑 口
  器: 品 大 口
  基: 其 土
  奇: 大 可
  寄: 宀 奇
  岐: 山 支
  希: 乂 布
  幾: 幺 幺 戈 人
  忌: 己 心
  揮: 扌 軍
  机: 木 几
  旗: 方 ノ 一 其
  既: 艮 旡
  期: 其 月
  棋: 木 其
  棄: 亠 厶 丗 木
  機: 木 幾
  帰: 刂 ⺕ 冖 巾
  気: 气 乂
  汽: 氵 气
  畿: 幺 幺 戈 田
  祈: 礻 斤
  季: 禾 子
  紀: 糸 己
  規: 夫 見
  記: 言 己
  貴: 中 一 貝
  起: 走 己
  軌: 車 九
  輝: 光 軍
  飢: 飠 几
  騎: 馬 奇
  鬼: ノ 田 儿 厶
  亀: ク 日 日 乚
  偽: 亻 為
  儀: 亻 義
  宜: 宀 且
  戯: 虚 戈
  技: 扌 支
  擬: 扌 疑
  欺: 其 欠
  犠: 牛 義
  疑: 匕 矢 マ 疋
  義: 羊 我
  議: 言 義
  菊: 艹 勹 米
  吉: 士 口
  喫: 口 契
  詰: 言 吉
  却: 去 卩
  客: 宀 各
  脚: 月 却
  虐: 虍 匚 一
  逆: 屰 ⻌
  丘: 斤 一
  久: ""
  休: 亻 木
  及: ""
  吸: 口 及
  宮: 宀 呂
  弓: ""
  急: ク ⺕ 心
  救: 求 攵
  朽: 木 丂
  求: 一 氺 丶
  泣: 氵 立
  球: 王 求
  究: 穴 九
  窮: 穴 身 弓
  級: 糸 及
  糾: 糸 丩
  給: 糸 合
  旧: 丨 日
  牛: ""
  去: 土 厶
  居: 尸 古
  巨: ""
  拒: 扌 巨
  拠: 扌 処
  挙: ⺍ 一 八 手
  虚: 虍 䒑
  許: 言 午
  距: 足 巨
  漁: 氵 魚
  魚: ク 田 灬
  享: 亠 口 子
  京: 亠 口 小
  供: 亻 共
  競: 立 兄 立 兄
  共: 艹 一 八
  凶: 乂 凵
  協: 十 力 力 力
  叫: 口 丩
  境: 土 音 儿
  峡: 山 丷 夫
  強: 弓 厶 虫
  恐: 工 凡 心
  恭: 共 ⺗
  挟: 扌 丷 夫
  教: 孝 攵
  橋: 木 喬
  況: 氵 兄
  狂: ⺨ 王
  狭: ⺨ 丷 夫
  矯: 矢 喬
  胸: 月 勹 凶
  脅: 力 力 力 月
  興: 臼 同 一 八
  郷: 幺 艮 ⻏
  鏡: 金 音 儿
  響: 郷 音
  驚: 敬 馬
  仰: 亻 卬
  凝: 冫 疑
  暁: 日 十 艹 兀
  業: 䒑 羊 木
  局: 尸 句
  曲: ""
  極: 木 丂 口 又
  玉: 王 丶
  僅: 亻 艹 口 丰
  勤: 艹 口 丰 力
  均: 土 勹 冫
  巾: ""
  錦: 金 白 巾
  斤: ""
  琴: 王 王 今
  禁: 林 示
  筋: 竹 月 力
  緊: 臣 又 糸
  菌: 艹 囗 禾
  襟: 衤 禁
  謹: 言 艹 口 丰
  近: 斤 ⻌
  金: 人 王 丷
  吟: 口 今
  銀: 金 艮
  九: ""
  句: 勹 口
  区: 匚 乂
  苦: 艹 古
  駆: 馬 区
  駒: 馬 句
  具: 目 一 八
  愚: 禺 心
  虞: 虍 呉
  空: 穴 工
  偶: 亻 禺
  遇: 禺 ⻌
  隅: ⻖ 禺
  串: 口 中
  屈: 尸 出
  掘: 扌 屈
  窟: 穴 屈
  靴: 革 化
  熊: 能 灬
  繰: 糸 品 木
  桑: 又 又 又 木
  勲: 動 灬
  君: ⺕ ノ 口
  薫: 艹 重 灬
  訓: 言 川
  群: 君 羊
  軍: 冖 車
  郡: 君 ⻏
  係: 亻 系
  傾: 亻 頃
  刑: 开 刂
  兄: 口 儿
  啓: 戸 攵 口
  型: 刑 土
  契: 丰 刀 大
  形: 开 彡
  径: 彳 又 土
  恵: 十 田 心
  慶: 广 覀 心 夂
  憩: 舌 息
  掲: 扌 日 匂
  携: 扌 隹 乃
  敬: 艹 句 攵
  景: 日 京
  渓: 氵 ⺤ 夫
  稽: 禾 尤 旨
  系: ノ 糸
  経: 糸 又 土
  継: 糸 米 乚
  茎: 艹 又 土
  蛍: ⺍ 冖 虫
  計: 言 十
  詣: 言 旨
  警: 敬 言
  軽: 車 又 土
  鶏: ⺤ 夫 鳥
  芸: 艹 云
  迎: 卬 ⻌
  鯨: 魚 京
  劇: 虍 豕 刂
  撃: 車 殳 手
  激: 氵 白 方 攵
  隙: ⻖ 小 日 小
  桁: 木 行
  傑: 亻 舛 木
  欠: ク 人
  決: 氵 夬
  潔: 氵 丰 刀 糸
  穴: 宀 八
  結: 糸 吉
  血: ノ 皿
  月: ""
  件: 亻 牛
  倹: 亻 亼 口 人
  健: 亻 建
  兼: 䒑 ⺕ 刂 八
  券: 丷 夫 刀
  剣: 亼 口 人 刂
  圏: 囗 巻
  堅: 臣 又 土
  嫌: 女 兼
  建: 聿 廴
  憲: 宀 丰 罒 心
  懸: 県 系 心
  拳: 丷 夫 手
  検: 木 亼 口 人
  権: 木 午 隹
  犬: 大 丶
  献: 南 犬
  研: 石 开
  絹: 糸 口 月
  県: 目 乚 小
  肩: 戸 月
  見: 目 儿
  謙: 言 兼
  賢: 臣 又 貝
  軒: 車 干
  遣: 中 一 㠯 ⻌
  鍵: 金 建
  険: ⻖ 亼 口 人
  顕: 日 䒑 頁
  験: 馬 亼 口 人
  元: 二 儿
  原: 厂 白 小
  厳: ⺍ 厂 敢
  幻: 幺 亅
  弦: 弓 玄
  減: 氵 戊 一 口
  源: 氵 原
  玄: 亠 幺
  現: 王 見
  舷: 舟 玄
  言: ""
  限: ⻖ 艮
  個: 亻 固
  古: 十 口
  呼: 口 ノ 丷 十
  固: 囗 古
  孤: 子 瓜
  己: ""
  庫: 广 車
  弧: 弓 瓜
  戸: ""
  故: 古 攵
  枯: 木 古
  湖: 氵 古 月
  股: 月 殳
  虎: 虍 儿
  誇: 言 大 一 丂
  雇: 戸 隹
  顧: 雇 頁
  鼓: 壴 支
  五: ""
  互: ""
  午: ノ 干
  呉: 口 丂 八
  娯: 女 呉
  後: 彳 幺 夂
  御: 彳 卸
  悟: 忄 五 口
  碁: 其 石
  語: 言 五 口
  誤: 言 呉
  護: 言 艹 隹 又
  乞: ノ 一 乙
  交: 亠 父
  侯: 亻 ユ 矢
  候: 亻 丨 ユ 矢
  光: ⺌ 兀
  公: 八 厶
  功: 工 力
  効: 交 力
  勾: 勹 厶
  厚: 厂 日 子
  口: ""
  向: ノ 冂 口
  后: 厂 一 口
  喉: 口 侯
  坑: 土 亠 几
  好: 女 子
  孔: 子 乚
  孝: 耂 子
  工: ""
  巧: 工 丂
  幸: 土 丷 干
  広: 广 厶
  康: 广 隶
  恒: 忄 一 旦
  慌: 忄 荒
  抗: 扌 亠 几
  拘: 扌 句
  控: 扌 空
  攻: 工 攵
  更: 一 日 乂
  校: 木 交
  梗: 木 更
  構: 木 冓
  江: 氵 工
  洪: 氵 共
  港: 氵 共 己
  溝: 氵 冓
  甲: ""
  皇: 白 王
  硬: 石 更
  稿: 禾 高
  紅: 糸 工
  絞: 糸 交
  綱: 糸 岡
  耕: 耒 井
  考: 耂 丂
  肯: 止 月
  航: 舟 亠 几
  荒: 艹 亡 川
  行: 彳 一 丁
  衡: 行 ク 田 大
  講: 言 冓
  貢: 工 貝
  購: 貝 冓
  郊: 交 ⻏
  酵: 酉 孝
  鉱: 金 広
  鋼: 金 岡
  降: ⻖ 夂 ヰ
  項: 工 頁
  香: 禾 日
  高: 亠 口 冂 口
  剛: 岡 刂
  号: 口 丂
  合: 亼 口
  拷: 扌 考
  豪: 亠 口 冖 豕
  克: 古 兄
  刻: 亥 刂
  告: 牛 口
  国: 囗 玉
  穀: 士 冖 禾 殳
  酷: 酉 告
  黒: 里 灬
  獄: ⺨ 言 犬
  腰: 月 要
  骨: 冂 冖 月
  込: 入 ⻌
  頃: 匕 頁
  今: 亼 フ
  困: 囗 木
  墾: 豸 艮 土
  婚: 女 氏 日
  恨: 忄 艮
  懇: 豸 艮 心
  昆: 日 比
  根: 木 艮
  混: 氵 昆
  痕: 疒 艮
  紺: 糸 甘
  魂: 云 鬼
  佐: 亻 左
  唆: 口 厶 儿 夂
  左: ナ 工
  差: 羊 ノ 工
  査: 木 且
  沙: 氵 少
  砂: 石 少
  詐: 言 乍
  鎖: 金 ⺌ 貝
  座: 广 人 人 土
  挫: 扌 人 人 土
  債: 亻 責
  催: 亻 山 隹
  再: 一 冂 土
  最: 日 取
  塞: 宀 井 八 土
  妻: 十 ⺕ 女
  宰: 宀 辛
  彩: 采 彡
  才: ""
  採: 扌 采
  栽: 十 戈 木
  歳: 止 戊 一 小
  済: 氵 斉
  災: 巛 火
  采: ⺤ 木
  砕: 石 九 十
  祭: 月 又 示
  斎: 斉 示
  細: 糸 田
  菜: 艹 采
  裁: 十 戈 衣
  載: 十 戈 車
  際: ⻖ 祭
  剤: 斉 刂
  在: ナ 丨 土
  材: 木 才
  罪: 罒 非
  財: 貝 才
  坂: 土 反
  阪: ⻖ 反
  咲: 口 丷 天
  崎: 山 奇
  埼: 土 奇
  作: 亻 乍
  削: 肖 刂
  搾: 扌 穴 乍
  昨: 日 乍
  柵: 木 冊
  策: 竹 朿
  索: 十 冖 糸
  錯: 金 昔
  桜: 木 ⺍ 女
  冊: ""
  刷: 尸 巾 刂
  察: 宀 祭
  拶: 扌 巛 夕
  撮: 扌 最
  擦: 扌 察
  札: 木 乚
  殺: 乂 木 殳
  雑: 九 木 隹
  皿: ""
  三: ""
  傘: 人 人 人 十
  参: 厶 大 彡
  山: ""
  惨: 忄 参
  散: 艹 一 月 攵
  桟: 木 二 戈
  産: 立 厂 生
  算: 竹 目 廾
  蚕: 天 虫
  賛: 夫 夫 貝
  酸: 酉 厶 儿 夂
  斬: 車 斤
  暫: 斬 日
  残: 歹 二 戈
  仕: 亻 士
  伺: 亻 司
  使: 亻 吏
  刺: 朿 刂
  司: 亅 一 口
  史: 口 乂
  嗣: 口 冊 司
  四: 囗 儿
  士: ""
  始: 女 台
  姉: 女 市
  姿: 次 女
  子: ""
  市: 亠 巾
  師: ノ 㠯 一 巾
  志: 士 心
  思: 田 心
  指: 扌 旨
  支: 十 又
  施: 方 ノ 一 也
  旨: 匕 日
  枝: 木 支
  止: ""
  死: 歹 匕
  氏: ""
  祉: 礻 止
  私: 禾 厶
  糸: ""
  紙: 糸 氏
  紫: 止 匕 糸
  肢: 月 支
  脂: 月 旨
  至: 一 厶 土
  視: 礻 見
  詞: 言 司
  詩: 言 寺
  試: 言 式
  誌: 言 志
  諮: 言 次 口
  資: 次 貝
  賜: 貝 易
  雌: 止 匕 隹
  飼: 飠 司
  歯: 止 米 凵
  事: 一 口 ⺕ 亅
  似: 亻 以
  侍: 亻 寺
  児: 旧 儿
  字: 宀 子
  寺: 土 寸
  慈: 䒑 幺 幺 心
  持: 扌 寺
  時: 日 寺
  次: 冫 欠
  滋: 氵 䒑 幺 幺
  治: 氵 台
  璽: 巾 爻 爻 玉
  磁: 石 䒑 幺 幺
  示: 二 小
  耳: ""
  自: ノ 目
  辞: 舌 辛
  鹿: 广 コ 刂 比
  式: 弋 工
  識: 言 音 戈
  軸: 車 由
  七: ""
  執: 幸 丸
  失: ノ 夫
  嫉: 女 疾
  室: 宀 至
  湿: 氵 日 䒑
  漆: 氵 木 人 氺
  疾: 疒 矢
  質: 斤 斤 貝
  実: 宀 三 人
  芝: 艹 之
  舎: 人 土 口
  写: 冖 与
  射: 身 寸
  捨: 扌 人 土 口
  赦: 赤 攵
  斜: 余 斗
  煮: 者 灬
  社: 礻 土
  者: 耂 日
  謝: 言 射
  車: ""
  遮: 庶 ⻌
  蛇: 虫 宀 匕
  邪: 牙 ⻏
  借: 亻 昔
  尺: 尸 丶
  爵: ⺤ 罒 艮 寸
  酌: 酉 勺
  釈: 釆 尺
  若: 艹 右
  寂: 宀 叔
  弱: 弓 冫 弓 冫
  主: 亠 王
  取: 耳 又
  守: 宀 寸
  手: ""
  朱: ノ 未
  殊: 歹 朱
  狩: ⺨ 守
  珠: 王 朱
  種: 禾 重
  腫: 月 重
  趣: 走 取
  酒: 氵 酉
  首: 䒑 自
  儒: 亻 需
  受: ⺤ 冖 又
  呪: 口 兄
  寿: 三 ノ 寸
  授: 扌 受
  樹: 木 壴 寸
  需: 雨 而
  囚: 囗 人
  収: 丩 又
  周: 冂 土 口
  宗: 宀 示
  就: 京 尤
  州: 川 丶 丶 丶
  修: 亻 丨 攵 彡
  愁: 秋 心
  拾: 扌 合
  秀: 禾 乃
  秋: 禾 火
  終: 糸 冬
  習: 羽 白
  臭: 自 大
  舟: ""
  衆: 血 亻 衣
  襲: 龍 衣
  蹴: 足 就
  週: 周 ⻌
  酬: 酉 州
  集: 隹 木
  醜: 酉 鬼
  住: 亻 主
  充: 亠 厶 儿
  十: ""
  従: 彳 丷 疋
  柔: 矛 木
  汁: 氵 十
  渋: 氵 止 冫 冫
  獣: ⺍ 田 口 犬
  縦: 糸 従
  重: 千 里
  銃: 金 充
  叔: 上 小 又
  宿: 宀 亻 百
  淑: 氵 叔
  祝: 礻 兄
  縮: 糸 宿
  粛: ⺕ 丨 米 刂
  塾: 享 丸 土
  熟: 享 丸 灬
  出: 山 凵
  術: 行 木 丶
  述: 木 丶 ⻌
  俊: 亻 厶 儿 夂
  春: 三 人 日
  瞬: 目 ⺤ 冖 舛
  准: 冫 隹
  循: 彳 盾
  旬: 勹 日
  殉: 歹 旬
  準: 氵 隹 十
  潤: 氵 門 王
  盾: 厂 十 目
  純: 糸 屯
  巡: 巛 ⻌
  遵: 尊 ⻌
  順: 川 頁
  処: 夂 几
  初: 衤 刀
  所: 戸 斤
  暑: 日 者
  庶: 广 廿 灬
  緒: 糸 者
  署: 罒 者
  書: 聿 日
  諸: 言 者
  助: 且 力
  叙: 余 又
  女: ""
  序: 广 予
  徐: 彳 余
  除: ⻖ 余
  傷: 亻 ノ 一 昜
  償: 亻 賞
  勝: 月 丷 夫 力
  匠: 匚 斤
  升: ノ 廾
  召: 刀 口
  商: 立 冂 儿 口
  唱: 口 日 日
  奨: 将 大
  宵: 宀 肖
  将: ⺦ ⺤ 寸
  小: ""
  少: 小 ノ
  尚: ⺌ 冂 口
  床: 广 木
  彰: 章 彡
  承: 了 三 水
  抄: 扌 少
  招: 扌 召
  掌: 尚 手
  昇: 日 升
  昭: 日 召
  晶: 日 日 日
  松: 木 公
  沼: 氵 召
  消: 氵 肖
  渉: 氵 歩
  焼: 火 十 艹 兀
  焦: 隹 灬
  照: 昭 灬
  症: 疒 正
  省: 少 目
  硝: 石 肖
  礁: 石 焦
  祥: 礻 羊
  称: 禾 ノ 一 小
  章: 音 十
  笑: 竹 夭
  粧: 米 广 土
  紹: 糸 召
  肖: ⺌ 月
  衝: 行 重
  訟: 言 公
  証: 言 正
  詔: 言 召
  詳: 言 羊
  象: ク 口 豕
  賞: 尚 貝
  鐘: 金 童
  障: ⻖ 章
  上: 卜 一
  丈: ナ 乂
  乗: 千 艹 木
  冗: 冖 几
  剰: 乗 刂
  城: 土 成
  場: 土 昜
  壌: 土 六 井 衣
  嬢: 女 六 井 衣
  常: 尚 口 巾
  情: 忄 青
  条: 夂 木
  浄: 氵 争
  状: ⺦ 犬
  畳: 田 冖 且
  蒸: 艹 了 水 灬
  譲: 言 六 井 衣
  醸: 酉 六 井 衣
  錠: 金 定
  嘱: 口 属
  飾: 飠 ノ 一 巾
  拭: 扌 式
  植: 木 直
  殖: 歹 直
  織: 糸 音 戈
  職: 耳 音 戈
  色: ク 巴
  触: 角 虫
  食: 人 良
  辱: 辰 寸
  尻: 尸 九
  伸: 亻 申
  信: 亻 言
  侵: 亻 ⺕ 冖 又
  唇: 辰 口
  娠: 女 辰
  寝: 宀 ⺦ ⺕ 又
  審: 宀 番
  心: ""
  慎: 忄 真
  振: 扌 辰
  新: 立 木 斤
  森: 木 林
  浸: 氵 ⺕ 冖 又
  深: 氵 冖 儿 木
  申: ""
  真: 十 具
  神: 礻 申
  紳: 糸 申
  臣: ""
  芯: 艹 心
  薪: 艹 新
  親: 立 木 見
  診: 言 人 彡
  身: ""
  辛: 立 十
  進: 隹 ⻌
  針: 金 十
  震: 雨 辰
  人: ""
  仁: 亻 二
  刃: 刀 丶
  尋: ⺕ 工 口 寸
  甚: 其 匹
  尽: 尺 冫
  腎: 臣 又 月
  迅: 乙 十 ⻌
  陣: ⻖ 車
  須: 彡 頁
  酢: 酉 乍
  図: 囗 ⺍ 乂
  吹: 口 欠
  垂: 千 艹 土
  帥: ノ 㠯 巾
  推: 扌 隹
  水: ""
  炊: 火 欠
  睡: 目 垂
  粋: 米 九 十
  衰: 亠 口 一 衣
  遂: 丷 豕 ⻌
  酔: 酉 九 十
  随: ⻖ 有 ⻌
  髄: 骨 有 ⻌
  崇: 山 宗
  数: 米 女 攵
  枢: 木 区
  据: 扌 居
  杉: 木 彡
  裾: 衤 居
  澄: 氵 登
  寸: 十 丶
  世: ""
  瀬: 氵 頼
  畝: 亠 田 久
  是: 日 疋
  凄: 冫 妻
  制: 牛 巾 刂
  勢: 坴 丸 力
  姓: 女 生
  征: 彳 正
  性: 忄 生
  成: 戊 フ
  政: 正 攵
  整: 束 攵 正
  星: 日 生
  晴: 日 青
  正: 一 止
  清: 氵 青
  牲: 牛 生
  生: ノ 丰
  盛: 成 皿
  精: 米 青
  聖: 耳 口 王
  声: 士 尸 丨
  製: 制 衣
  西: 一 口 儿
  誠: 言 成
  誓: 折 言
  請: 言 青
  逝: 折 ⻌
  醒: 酉 星
  青: 丰 月
  静: 青 争
  斉: 文 ノ 丨 二
  税: 禾 丷 兄
  隻: 隹 又
  席: 广 廿 巾
  惜: 忄 昔
  戚: 戊 上 小
  斥: 斤 丶
  昔: 艹 一 日
  析: 木 斤
  石: 一 ノ 口
  積: 禾 責
  籍: 竹 耒 昔
  績: 糸 責
  脊: 二 二 人 月
  責: 丰 貝
  赤: 土 刂 八
  跡: 足 亦
  切: 七 刀
  拙: 扌 出
  接: 扌 立 女
  摂: 扌 耳 冫 冫
  折: 扌 斤
  設: 言 殳
  窃: 穴 切
  節: 竹 即
  説: 言 丷 兄
  雪: 雨 ⺕
  絶: 糸 色
  舌: 千 口
  仙: 亻 山
  先: ノ 土 儿
  千: ノ 十
  占: 卜 口
  宣: 宀 一 旦
  専: 十 田 寸
  川: ""
  戦: 単 戈
  扇: 戸 羽
  栓: 木 全
  泉: 白 水
  浅: 氵 二 戈
  洗: 氵 先
  染: 氵 九 木
  潜: 氵 替
  煎: 前 灬
  旋: 方 ノ 一 疋
  線: 糸 泉
  繊: 糸 土 䒑 戈
  羨: 羊 氵 欠
  腺: 月 泉
  船: 舟 八 口
  薦: 艹 广 与 灬
  詮: 言 全
  践: 足 二 戈
  選: 己 己 共 ⻌
  遷: 覀 大 己 ⻌
  銭: 金 二 戈
  鮮: 魚 羊
  前: 䒑 月 刂
  善: 羊 䒑 口
  漸: 氵 斬
  然: 月 犬 灬
  全: 人 王
  禅: 礻 単
  繕: 糸 善
  膳: 月 善
  塑: 屰 月 土
  措: 扌 昔
  曽: 丷 田 日
  狙: ⺨ 且
  疎: 疋 束
  礎: 石 林 疋
  祖: 礻 且
  租: 禾 且
  粗: 米 且
  素: 丰 糸
  組: 糸 且
  訴: 言 斥
  阻: ⻖ 且
  遡: 屰 月 ⻌
  僧: 亻 曽
  創: 倉 刂
  双: 又 又
  倉: 人 戸 口
  喪: 十 口 口 衣
  壮: ⺦ 士
  奏: 三 人 天
  爽: 大 爻 爻
  層: 尸 曽
  想: 相 心
  捜: 扌 申 又
  掃: 扌 ⺕ 冖 巾
  挿: 扌 千 日
  操: 扌 品 木
  早: 日 十
  曹: 一 曲 日
  巣: ⺍ 果
  槽: 木 曹
  燥: 火 品 木
  争: ク ⺕ 亅
  痩: 疒 申 又
  相: 木 目
  窓: 穴 厶 心
  総: 糸 公 心
  草: 艹 早
  荘: 艹 壮
  葬: 艹 死 廾
  藻: 艹 氵 品 木
  装: 壮 衣
  走: 土 止
  送: 丷 天 ⻌
  遭: 曹 ⻌
  霜: 雨 相
  騒: 馬 又 虫
  像: 亻 象
  増: 土 曽
  憎: 忄 曽
  臓: 月 蔵
  蔵: 艹 戊 臣
  贈: 貝 曽
  造: 告 ⻌
  促: 亻 足
  側: 亻 則
  則: 貝 刂
  即: 艮 卩
  息: 自 心
  捉: 扌 足
  束: 木 口
  測: 氵 則
  足: 口 止
  速: 束 ⻌
  俗: 亻 谷
  属: 尸 ノ 中 禸
  賊: 貝 十 戈
  族: 方 ノ 一 矢
  続: 糸 売
  卒: 亠 人 人 十
  袖: 衤 由
  存: ナ 丨 子
  孫: 子 系
  尊: 丷 酉 寸
  損: 扌 員
  村: 木 寸
  遜: 孫 ⻌
  他: 亻 也
  多: 夕 夕
  太: 大 丶
  汰: 氵 太
  唾: 口 垂
  堕: ⻖ 有 土
  妥: ⺤ 女
  惰: 忄 左 月
  打: 扌 丁
  駄: 馬 太
  体: 亻 本
  堆: 土 隹
  対: 文 寸
  耐: 而 寸
  帯: 丗 冖 巾
  待: 彳 寺
  怠: 台 心
  態: 能 心
  戴: 十 戈 異
  替: 夫 夫 日
  泰: 三 人 氺
  滞: 氵 帯
  胎: 月 台
  袋: 代 衣
  貸: 代 貝
  退: 艮 ⻌
  逮: 隶 ⻌
  隊: ⻖ 丷 豕
  代: 亻 弋
  台: 厶 口
  大: ""
  第: 竹 弔 ノ
  題: 是 頁
  滝: 氵 竜
  卓: 卜 早
  宅: 宀 ノ 七
  択: 扌 尺
  拓: 扌 石
  沢: 氵 尺
  濯: 氵 ⺕ ⺕ 隹
  託: 言 ノ 七
  濁: 氵 罒 勹 虫
  諾: 言 若
  但: 亻 旦
  達: 土 羊 ⻌
  奪: 大 隹 寸
  脱: 月 丷 兄
  棚: 木 月 月
  谷: 八 人 口
  誰: 言 隹
  丹: 冂 丶 一
  単: ⺍ 田 十
  嘆: 口 艹 口 夫
  担: 扌 旦
  探: 扌 冖 儿 木
  旦: 日 一
  淡: 氵 炎
  炭: 山 灰
  短: 矢 豆
  端: 立 山 而
  綻: 糸 定
  胆: 月 旦
  誕: 言 延
  鍛: 金 段
  団: 囗 寸
  壇: 土 亠 回 旦
  弾: 弓 単
  断: 米 乚 斤
  暖: 日 ⺤ 一 友
  段: ノ 丨 三 殳
  男: 田 力
  談: 言 炎
  値: 亻 直
  知: 矢 口
  地: 土 也
  恥: 耳 心
  池: 氵 也
  痴: 疒 知
  稚: 禾 隹
  置: 罒 直
  致: 至 攵
  遅: 尸 羊 ⻌
  築: 竹 工 凡 木
  畜: 玄 田
  竹: ""
  蓄: 艹 畜
  逐: 豕 ⻌
  秩: 禾 失
  窒: 穴 至
  茶: 艹 人 木
  嫡: 女 立 冂 古
  着: 羊 ノ 目
  中: 口 丨
  仲: 亻 中
  宙: 宀 由
  忠: 中 心
  抽: 扌 由
  昼: 尺 旦
  柱: 木 主
  注: 氵 主
  虫: 中 一 丶
  衷: 亠 中 衣
  酎: 酉 寸
  鋳: 金 寿
  駐: 馬 主
  著: 艹 者
  貯: 貝 宀 丁
  丁: ""
  兆: 儿 冫 冫
  帳: 巾 長
  庁: 广 丁
  弔: 弓 丨
  張: 弓 長
  彫: 周 彡
  徴: 彳 山 王 攵
  懲: 徴 心
  挑: 扌 兆
  朝: 十 早 月
  潮: 氵 朝
  町: 田 丁
  眺: 目 兆
  聴: 耳 十 罒 心
  腸: 月 昜
  調: 言 周
  超: 走 召
  跳: 足 兆
  長: ""
  頂: 丁 頁
  鳥: ""
  勅: 束 力
  捗: 扌 歩
  直: 十 目 乚
  朕: 月 丷 天
  沈: 氵 冖 儿
  珍: 王 人 彡
  賃: 任 貝
  鎮: 金 真
  陳: ⻖ 東
  津: 氵 聿
  墜: 隊 土
  椎: 木 隹
  追: ノ 㠯 ⻌
  痛: 疒 マ 用
  通: マ 用 ⻌
  塚: 土 冖 豕
  漬: 氵 責
  潰: 氵 貴
  坪: 土 平
  爪: ""
  釣: 金 勺
  鶴: 冖 隹 鳥
  亭: 亠 口 冖 丁
  低: 亻 氏 一
  停: 亻 亭
  偵: 亻 貞
  貞: 卜 貝
  呈: 口 王
  堤: 土 是
  定: 宀 疋
  帝: 立 冖 巾
  底: 广 氏 一
  庭: 广 廷
  廷: 壬 廴
  弟: 丷 弔 ノ
  抵: 扌 氏 一
  提: 扌 是
  程: 禾 呈
  締: 糸 帝
  艇: 舟 廷
  訂: 言 丁
  諦: 言 帝
  逓: 厂 二 巾 ⻌
  邸: 氏 一 ⻏
  泥: 氵 尼
  摘: 扌 立 冂 古
  敵: 立 冂 古 攵
  滴: 氵 立 冂 古
  的: 白 勺
  笛: 竹 由
  適: 立 冂 古 ⻌
  溺: 氵 弱
  哲: 折 口
  徹: 彳 育 攵
  撤: 扌 育 攵
  迭: 失 ⻌
  鉄: 金 失
  典: 曲 八
  天: 一 大
  展: 尸 艹 一 衣
  店: 广 占
  添: 氵 天 ⺗
  貼: 貝 占
  転: 車 云
  点: 占 灬
  伝: 亻 云
  殿: 尸 共 殳
  田: ""
  電: 雨 日 乚
  吐: 口 土
  塗: 氵 余 土
  妬: 女 石
  徒: 彳 走
  斗: 冫 十
  渡: 氵 度
  登: 癶 豆
  賭: 貝 者
  途: 余 ⻌
  都: 者 ⻏
  努: 奴 力
  度: 广 廿 又
  土: ""
  奴: 女 又
  怒: 奴 心
  倒: 亻 到
  党: 尚 兄
  冬: 夂 冫
  凍: 冫 東
  刀: ""
  唐: 广 ⺕ 丨 口
  塔: 土 艹 合
  島: 鳥 山
  悼: 忄 卓
  投: 扌 殳
  搭: 扌 艹 合
  東: 木 日
  桃: 木 兆
  棟: 木 東
  盗: 次 皿
  湯: 氵 昜
  灯: 火 丁
  当: ⺌ ⺕
  痘: 疒 豆
  等: 竹 寺
  答: 竹 合
  筒: 竹 同
  糖: 米 唐
  統: 糸 充
  到: 至 刂
  藤: 艹 月 夫 氺
  討: 言 寸
  謄: 月 丷 夫 言
  豆: 一 口 䒑
  踏: 足 水 日
  逃: 兆 ⻌
  透: 秀 ⻌
  陶: ⻖ 勹 缶
  頭: 豆 頁
  騰: 月 丷 夫 馬
  闘: 門 豆 寸
  働: 亻 動
  動: 重 力
  同: 冂 一 口
  堂: 尚 土
  導: 道 寸
  憧: 忄 童
  洞: 氵 同
  瞳: 目 童
  童: 立 里
  胴: 月 同
  道: 首 ⻌
  銅: 金 同
  峠: 山 上 下
  匿: 匚 若
  得: 彳 旦 寸
  徳: 彳 十 罒 心
  特: 牛 寺
  督: 叔 目
  篤: 竹 馬
  毒: 丰 母
  独: ⺨ 虫
  読: 言 売
  栃: 木 厂 万
  凸: ""
  突: 穴 大
  届: 尸 由
  屯: ノ 凵 乚
  豚: 月 豕
  頓: 屯 頁
  曇: 日 雲
  鈍: 金 屯
  奈: 大 示
  那: 刀 二 ⻏
  内: 冂 人
  謎: 言 迷
  鍋: 金 咼
  縄: 糸 日 日 乚
  南: 十 冂 丷 干
  軟: 車 欠
  難: 艹 口 夫 隹
  二: ""
  尼: 尸 匕
  弐: 一 弋 二
  匂: 勹 匕
  肉: 冂 人 人
  虹: 虫 工
  日: ""
  乳: ⺤ 子 乚
  入: ""
  如: 女 口
  尿: 尸 水
  任: 亻 壬
  妊: 女 壬
  忍: 刃 心
  認: 言 忍
  寧: 宀 心 罒 丁
  猫: ⺨ 苗
  熱: 坴 丸 灬
  年: ノ 干 丨
  念: 今 心
  捻: 扌 念
  燃: 火 然
  粘: 米 占
  悩: 忄 ⺍ 凶
  濃: 氵 農
  納: 糸 内
  能: 厶 月 匕 匕
  脳: 月 ⺍ 凶
  農: 曲 辰
  把: 扌 巴
  覇: 覀 革 月
  波: 氵 皮
  派: 氵 厂 衣
  破: 石 皮
  婆: 波 女
  罵: 罒 馬
  馬: ""
  俳: 亻 非
  廃: 广 発
  拝: 扌 一 丰
  排: 扌 非
  敗: 貝 攵
  杯: 木 不
  背: 北 月
  肺: 月 市
  輩: 非 車
  配: 酉 己
  倍: 亻 立 口
  培: 土 立 口
  媒: 女 某
  梅: 木 毎
  買: 罒 貝
  売: 士 冖 儿
  賠: 貝 立 口
  陪: ⻖ 立 口
  伯: 亻 白
  博: 十 甫 寸
  拍: 扌 白
  泊: 氵 白
  白: ノ 日
  舶: 舟 白
  薄: 艹 氵 甫 寸
  迫: 白 ⻌
  漠: 氵 莫
  爆: 火 暴
  縛: 糸 甫 寸
  麦: 丰 夂
  箱: 竹 相
  箸: 竹 者
  肌: 月 几
  畑: 火 田
  八: ""
  鉢: 金 本
  発: 癶 二 儿
  髪: 長 彡 友
  伐: 亻 戈
  罰: 罒 言 刂
  抜: 扌 友
  閥: 門 伐
  伴: 亻 半
  判: 半 刂
  半: 丷 二 丨
  反: 厂 又
  帆: 巾 凡
  搬: 扌 般
  斑: 王 文 王
  板: 木 反
  氾: 氵 㔾
  汎: 氵 凡
  版: 片 反
  犯: ⺨ 㔾
  班: 王 刂 王
  畔: 田 半
  繁: 敏 糸
  般: 舟 殳
  藩: 艹 氵 番
  販: 貝 反
  範: 竹 車 㔾
  煩: 火 頁
  頒: 分 頁
  飯: 飠 反
  晩: 日 免
  番: 釆 田
  盤: 般 皿
  蛮: 亦 虫
  卑: ノ 田 ノ 十
  否: 不 口
  妃: 女 己
  彼: 彳 皮
  悲: 非 心
  扉: 戸 非
  批: 扌 比
  披: 扌 皮
  比: 匕 匕
  泌: 氵 必
  疲: 疒 皮
  皮: ""
  碑: 石 卑
  秘: 禾 必
  罷: 罒 能
  肥: 月 巴
  被: 衤 皮
  費: 弗 貝
  避: 尸 口 辛 ⻌
  非: ""
  飛: 乙 乙 升
  備: 亻 艹 厂 用
  尾: 尸 毛
  微: 彳 山 兀 攵
  眉: 尸 丨 目
  美: 羊 大
  鼻: 自 田 廾
  匹: 匚 儿
  膝: 月 木 人 氺
  肘: 月 寸
  必: 心 ノ
  筆: 竹 聿
  姫: 女 臣
  媛: 女 ⺤ 一 友
  百: 一 白
  俵: 亻 表
  標: 木 票
  氷: 丶 水
  漂: 氵 票
  票: 覀 示
  表: 丰 衣
  評: 言 平
  描: 扌 苗
  病: 疒 丙
  秒: 禾 少
  苗: 艹 田
  品: 口 口 口
  浜: 氵 兵
  貧: 分 貝
  賓: 宀 一 少 貝
  頻: 歩 頁
  敏: 毎 攵
  瓶: 并 瓦
  不: 一 ノ 卜
  付: 亻 寸
  夫: 一 大
  婦: 女 ⺕ 冖 巾
  富: 宀 畐
  布: ナ 巾
  府: 广 付
  怖: 忄 布
  扶: 扌 夫
  敷: 甫 方 攵
  普: 並 日
  浮: 氵 ⺤ 子
  父: 八 乂
  符: 竹 付
  腐: 府 肉
  膚: 虍 胃
  譜: 言 普
  負: ク 貝
  賦: 貝 武
  赴: 走 卜
  阜: ノ 㠯 十
  附: ⻖ 付
  侮: 亻 毎
  武: 一 弋 止
  舞: ノ 丗 一 舛
  部: 立 口 ⻏
  封: 圭 寸
  風: 几 ノ 虫
  伏: 亻 犬
  副: 畐 刂
  復: 彳 复
  幅: 巾 畐
  服: 月 卩 又
  福: 礻 畐
  腹: 月 复
  複: 衤 复
  覆: 覀 復
  払: 扌 厶
  沸: 氵 弗
  仏: 亻 厶
  物: 牛 勿
  分: 八 刀
  噴: 口 十 艹 貝
  墳: 土 十 艹 貝
  憤: 忄 十 艹 貝
  奮: 大 隹 田
  粉: 米 分
  紛: 糸 分
  雰: 雨 分
  文: ""
  聞: 門 耳
  丙: 一 内
  併: 亻 并
  兵: 丘 八
  塀: 土 尸 并
  幣: 敝 巾
  平: 干 丷
  弊: 敝 廾
  柄: 木 丙
  並: 丷 一 刂 䒑
  蔽: 艹 敝
  閉: 門 才
  陛: ⻖ 比 土
  米: ""
  壁: 尸 口 辛 土
  癖: 疒 尸 口 辛
  別: 口 勹 刂
  蔑: 艹 罒 戊 丶
  偏: 亻 戸 冊
  変: 亦 夂
  片: ""
  編: 糸 戸 冊
  辺: 刀 ⻌
  返: 反 ⻌
  遍: 戸 冊 ⻌
  便: 亻 更
  勉: 免 力
  弁: 厶 廾
  保: 亻 口 木
  舗: 人 土 口 甫
  捕: 扌 甫
  歩: 止 少
  補: 衤 甫
  穂: 禾 恵
  募: 莫 力
  墓: 莫 土
  慕: 莫 ⺗
  暮: 莫 日
  母: ""
  簿: 竹 氵 甫 寸
  倣: 亻 放
  俸: 亻 奉
  包: 勹 己
  報: 幸 卩 又
  奉: 三 人 二 丨
  宝: 宀 玉
  峰: 山 夂 丰
  崩: 山 月 月
  抱: 扌 包
  放: 方 攵
  方: ""
  法: 氵 去
  泡: 氵 包
  砲: 石 包
  縫: 糸 夂 丰 ⻌
  胞: 月 包
  芳: 艹 方
  蜂: 虫 夂 丰
  褒: 亠 保 衣
  訪: 言 方
  豊: 曲 豆
  邦: 丰 ⻏
  飽: 飠 包
  乏: ノ 之
  亡: 亠 乚
  傍: 亻 立 冖 方
  剖: 立 口 刂
  坊: 土 方
  妨: 女 方
  帽: 巾 冒
  忘: 亡 心
  忙: 忄 亡
  房: 戸 方
  暴: 日 共 氺
  望: 亡 月 王
  某: 甘 木
  棒: 木 奉
  冒: 日 目
  紡: 糸 方
  肪: 月 方
  膨: 月 壴 彡
  謀: 言 某
  貌: 豸 白 儿
  貿: 卯 貝
  防: ⻖ 方
  北: 丨 二 匕
  僕: 亻 菐
  墨: 黒 土
  撲: 扌 菐
  朴: 木 卜
  牧: 牛 攵
  睦: 目 坴
  勃: 十 冖 子 力
  没: 氵 殳
  堀: 土 屈
  奔: 大 十 廾
  本: 木 一
  翻: 番 羽
  凡: 几 丶
  盆: 分 皿
  摩: 麻 手
  磨: 麻 石
  魔: 麻 鬼
  麻: 广 林
  埋: 土 里
  妹: 女 未
  昧: 日 未
  枚: 木 攵
  毎: ノ 一 母
  幕: 莫 巾
  膜: 月 莫
  枕: 木 冖 儿
  又: ""
  抹: 扌 末
  末: 一 木
  繭: 艹 冂 糸 虫
  万: ""
  慢: 忄 日 罒 又
  満: 氵 艹 両
  漫: 氵 日 罒 又
  味: 口 未
  未: 一 木
  魅: 鬼 未
  岬: 山 甲
  密: 宀 必 山
  蜜: 宀 必 虫
  脈: 月 厂 衣
  妙: 女 少
  民: 口 氏
  眠: 目 民
  務: 矛 攵 力
  夢: 艹 罒 冖 夕
  無: ノ 丗 一 灬
  矛: 予 ノ
  霧: 雨 務
  婿: 女 疋 月
  娘: 女 良
  冥: 冖 日 六
  名: 夕 口
  命: 亼 口 卩
  明: 日 月
  盟: 明 皿
  迷: 米 ⻌
  銘: 金 名
  鳴: 口 鳥
  滅: 氵 戊 一 火
  免: ク 口 儿
  綿: 糸 白 巾
  面: 一 ノ 囗 目
  麺: 麦 面
  模: 木 莫
  茂: 艹 戊
  妄: 亡 女
  毛: ""
  猛: ⺨ 子 皿
  盲: 亡 目
  網: 糸 冂 䒑 亡
  耗: 耒 毛
  木: ""
  黙: 黒 犬
  目: ""
  餅: 飠 并
  戻: 戸 大
  問: 門 口
  紋: 糸 文
  門: ""
  冶: 冫 台
  夜: 亠 亻 夕 丶
  野: 里 予
  弥: 弓 ノ 一 小
  矢: ノ 天
  厄: 厂 㔾
  役: 彳 殳
  約: 糸 勺
  薬: 艹 楽
  訳: 言 尺
  躍: 足 ⺕ ⺕ 隹
  柳: 木 卯
  愉: 忄 亼 月 刂
  油: 氵 由
  癒: 疒 兪 心
  諭: 言 亼 月 刂
  輸: 車 亼 月 刂
  唯: 口 隹
  優: 亻 憂
  勇: マ 男
  友: ナ 又
  幽: 山 幺 幺
  悠: 亻 丨 攵 心
  憂: 百 冖 心 夂
  有: ナ 月
  湧: 氵 勇
  猶: ⺨ 丷 酉
  由: ""
  裕: 衤 谷
  誘: 言 秀
  遊: 方 ノ 子 ⻌
  郵: 垂 ⻏
  雄: ナ 厶 隹
  融: 鬲 虫
  夕: ""
  予: マ 了
  余: 人 一 木
  与: ""
  誉: ⺍ 一 八 言
  預: 予 頁
  幼: 幺 力
  妖: 女 夭
  容: 宀 谷
  庸: 广 ⺕ 用
  揚: 扌 昜
  揺: 扌 ⺤ 缶
  擁: 扌 亠 幺 隹
  曜: 日 ⺕ ⺕ 隹
  様: 木 羊 氺
  洋: 氵 羊
  溶: 氵 容
  用: ""
  窯: 穴 羊 灬
  羊: ""
  葉: 艹 世 木
  要: 覀 女
  謡: 言 ⺤ 缶
  踊: 足 マ 用
  陽: ⻖ 昜
  養: 羊 食
  抑: 扌 卬
  欲: 谷 欠
  沃: 氵 夭
  浴: 氵 谷
  翌: 羽 立
  翼: 羽 異
  羅: 罒 維
  裸: 衤 果
  来: 一 米
  頼: 束 頁
  雷: 雨 田
  絡: 糸 各
  落: 艹 氵 各
  酪: 酉 各
  乱: 舌 乚
  卵: 卯 丶 丶
  嵐: 山 風
  欄: 木 門 東
  濫: 氵 監
  藍: 艹 監
  覧: 臣 ノ 一 見
  利: 禾 刂
  吏: 丈 口
  履: 尸 復
  梨: 利 木
  理: 王 里
  璃: 王 亠 凶 禸
  痢: 疒 利
  裏: 亠 里 衣
  里: 田 土
  離: 亠 凶 禸 隹
  陸: ⻖ 坴
  律: 彳 聿
  率: 玄 冫 冫 十
  立: ""
  略: 田 各
  流: 氵 亠 厶 川
  留: 卯 田
  硫: 石 亠 厶 川
  粒: 米 立
  隆: ⻖ 夂 生
  竜: 立 日 乚
  侶: 亻 呂
  慮: 虍 思
  旅: 方 ノ 一 衣
  虜: 虍 男
  了: ""
  僚: 亻 尞
  両: 一 冂 山
  寮: 宀 尞
  料: 米 斗
  涼: 氵 京
  猟: ⺨ ⺍ 用
  療: 疒 尞
  瞭: 目 尞
  糧: 米 量
  良: 丶 艮
  量: 旦 里
  陵: ⻖ 土 儿 夂
  領: 令 頁
  力: ""
  緑: 糸 ⺕ 氺
  倫: 亻 亼 冊
  厘: 厂 里
  林: 木 木
  臨: 臣 ノ 一 品
  輪: 車 亼 冊
  隣: ⻖ 米 舛
  瑠: 王 留
  塁: 田 冫 冫 土
  涙: 氵 戻
  累: 田 糸
  類: 米 大 頁
  令: 亼 マ
  例: 亻 列
  冷: 冫 令
  励: 厂 万 力
  礼: 礻 乚
  鈴: 金 令
  隷: 士 示 隶
  零: 雨 令
  霊: 雨 二 䒑
  麗: 一 冂 冂 鹿
  齢: 歯 令
  暦: 厂 林 日
  歴: 厂 林 止
  列: 歹 刂
  劣: 少 力
  烈: 列 灬
  裂: 列 衣
  廉: 广 兼
  恋: 亦 心
  練: 糸 東
  連: 車 ⻌
  錬: 金 東
  呂: 口 ノ 口
  炉: 火 戸
  賂: 貝 各
  路: 足 各
  露: 雨 路
  労: ⺍ 冖 力
  廊: 广 郎
  弄: 王 廾
  朗: 良 月
  楼: 木 米 女
  浪: 氵 良
  漏: 氵 尸 雨
  老: 耂 匕
  郎: 良 ⻏
  六: 亠 八
  麓: 林 鹿
  録: 金 ⺕ 氺
  論: 言 亼 冊
  和: 禾 口
  話: 言 舌
  賄: 貝 有
  脇: 月 力 力 力
  惑: 戈 口 一 心
  枠: 木 九 十
  湾: 氵 亦 弓
  腕: 月 宛
  丼: 井 丶
  傲: 亻 土 方 攵
  刹: 乂 木 刂
  哺: 口 甫
  喩: 口 兪
  嗅: 口 臭
  嘲: 口 朝
  毀: 臼 土 殳
  彙: 彑 冖 果
  恣: 次 心
  惧: 忄 具
  慄: 忄 覀 木
  憬: 忄 景
  拉: 扌 立
  摯: 執 手
  曖: 日 愛
  楷: 木 皆
  鬱: 林 缶 冖 彡
  璧: 尸 口 辛 玉
  瘍: 疒 昜
  箋: 竹 戈 戈
  籠: 竹 龍
  緻: 糸 致
  羞: 羊 ノ 丑
  訃: 言 卜
  諧: 言 皆
  貪: 今 貝
  踪: 足 宗
  辣: 辛 束
  錮: 金 固
  塡: 土 匕 目 八
  頰: 大 人 人 頁
  𠮟: 口 七
  剝: 彑 氺 刂
