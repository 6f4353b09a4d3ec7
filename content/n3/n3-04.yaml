words:
  職場:
    - workplace | tempat kerja | အလုပ်ခွင်
    - 新[あたら]しい 職場[しょくば] の 人[ひと] は みんな 親切[しんせつ] です。: Everyone at my new workplace is kind.
  欠勤:
    - absence from work | tidak masuk kerja | အလုပ်ပျက်ခြင်း
    - インフルエンザ で 五日[いつか] も 欠勤[けっきん]して しまった。: I was absent from work for five whole days with flu.
  完了:
    - completion | selesai; rampung | ပြီးစီးခြင်း
    - 作業[さぎょう] が 完了[かんりょう]したら、報告[ほうこく]して ください。: Report to me when the job is complete.
  引き受ける:
    - to take on | menyanggupi | တာဝန်လက်ခံသည်
    - 誰[だれ] も やらない 仕事[しごと] を ミン さん が 引[ひ]き受[う]けた。: Min took on the job that nobody else would do.
  積極的:
    - proactive | aktif; berinisiatif | တက်ကြွသော
    - 分[わ]からない こと は 自分[じぶん] から 積極的[せっきょくてき] に 聞[き]きましょう。: Be proactive and ask about anything that you don't understand.
  上司:
    - one's boss | atasan | အထက်လူကြီး
    - 休[やす]む 時[とき] は、まず 上司[じょうし] に 連絡[れんらく]します。: When I take a day off, I contact my boss first.
  休暇:
    - leave; time off | cuti | ခွင့်ရက်
    - 二週間[にしゅうかん] の 休暇[きゅうか] を 取[と]って、国[くに] へ 帰[かえ]ります。: I am taking two weeks' leave and going home.
  締め切り:
    - deadline | tenggat | နောက်ဆုံးထား သတ်မှတ်ရက်
    - 書類[しょるい] の 締[し]め切[き]り は 明日[あした] な のに、まだ 書[か]いて いない。: The deadline for the papers is tomorrow, and I still haven't written them.
  頼る:
    - to rely on | mengandalkan | အားကိုးသည်
    - いつも 先輩[せんぱい] に 頼[たよ]らないで、自分[じぶん] で やって みよう。: I'll try it myself instead of always relying on my seniors.
  真剣:
    - serious; in earnest | sungguh-sungguh | အလေးအနက်ထားသော
    - みんな 真剣[しんけん] な 顔[かお] で 説明[せつめい] を 聞[き]いて いる。: Everyone is listening to the explanation with a serious face.
  部下:
    - subordinate | bawahan | လက်အောက်ငယ်သား
    - 石川[いしかわ] さん には 十人[じゅうにん] の 部下[ぶか] が いる。: Mr Ishikawa has ten people working under him.
  交代:
    - taking turns; changeover | pergantian; bergantian | အလှည့်လဲခြင်း
    - 疲[つか]れた でしょう。運転[うんてん] を 交代[こうたい]しましょう。: You must be tired. Let me take a turn at the wheel.
  ミス:
    - slip; error | kesalahan | အမှား
    - 急[いそ]いで いて、小[ちい]さな ミス を して しまった。: I was in a hurry and made a small error.
  怠ける:
    - to be lazy | bermalas-malasan | ပျင်းရိသည်
    - 練習[れんしゅう] を 怠[なま]ける と、すぐ 下手[へた] に なる。: If you get lazy about practice, you soon lose your skill.
  順調:
    - going well | lancar | ချောမွေ့သော
    - 準備[じゅんび] は 予定[よてい] どおり 順調[じゅんちょう] に 進[すす]んで います。: Preparations are going well, just as planned.
  同僚:
    - colleague | rekan kerja | လုပ်ဖော်ကိုင်ဖက်
    - 仕事[しごと] の 後[あと]、同僚[どうりょう] と ラーメン を 食[た]べた。: After work I had ramen with a colleague.
  シフト:
    - work shift | sif kerja | အလုပ်ဆိုင်း
    - 来週[らいしゅう] の シフト は 夜勤[やきん] が 二回[にかい] あります。: Next week's shifts include two nights.
  態度:
    - attitude | sikap | သဘောထား; အမူအရာ
    - あの 店員[てんいん] は お客[きゃく]さん への 態度[たいど] が 悪[わる]い。: That shop assistant has a bad attitude to customers.
  サボる:
    - to skip (work or class) | membolos | အလုပ်ခိုသည်; အတန်းလစ်သည်
    - ケン さん は 授業[じゅぎょう] を サボって 映画[えいが] を 見[み]に 行[い]った。: Ken skipped class and went to a film.
  器用:
    - good with one's hands | terampil | လက်မှုကျွမ်းကျင်သော
    - 父[ちち] は 器用[きよう] で、棚[たな] も いす も 自分[じぶん] で 作[つく]る。: My father is good with his hands and makes his own shelves and chairs.
  新人:
    - newcomer | pegawai baru | လူသစ်
    - 四月[しがつ] に 入[はい]った 新人[しんじん] に 仕事[しごと] を 教[おし]えて いる。: I am teaching the job to a newcomer who joined in April.
  研修:
    - job training | pelatihan kerja | လုပ်ငန်းခွင်သင်တန်း
    - 働[はたら]き始[はじ]める 前[まえ] に、一[いっ]か月[げつ] の 研修[けんしゅう] を 受[う]けた。: I had a month's training before I started work.
  基本:
    - the basics | dasar | အခြေခံ
    - あいさつ は 仕事[しごと] の 基本[きほん] です。: Greeting people is one of the basics of work.
  繰り返す:
    - to repeat | mengulangi | ထပ်ခါထပ်ခါ လုပ်သည်
    - 同[おな]じ 失敗[しっぱい] を 繰[く]り返[かえ]さない ように、メモ を 取[と]る。: I take notes so as not to repeat the same mistake.
  頼もしい:
    - dependable | dapat diandalkan | အားကိုးရသော
    - 何[なん] でも 知[し]って いる 森[もり] さん は 頼[たの]もしい 先輩[せんぱい] だ。: Ms Mori knows everything and is a dependable senior.
  仲間:
    - teammate; companion | kawan seperjuangan | အဖော်အပေါင်း
    - サッカー の 仲間[なかま] が 引[ひ]っ越[こ]し を 手伝[てつだ]って くれた。: My football teammates helped me move.
  指示:
    - instructions | instruksi | ညွှန်ကြားချက်
    - 課長[かちょう] の 指示[しじ] で 機械[きかい] を 止[と]めた。: I stopped the machine on the section chief's instructions.
  常識:
    - common sense | akal sehat; pengetahuan umum | လူတိုင်းသိသင့်သော အသိ
    - 遅[おく]れる 時[とき] に 連絡[れんらく]する の は 常識[じょうしき] だ。: It is common sense to call when you are going to be late.
  身につける:
    - to acquire (a skill); to wear | menguasai; mengenakan | တတ်မြောက်အောင် သင်ယူသည်; ဝတ်ဆင်သည်
    - 日本[にほん] で 介護[かいご] の 技術[ぎじゅつ] を 身[み]につけたい。: I want to acquire care skills in Japan.
  早め:
    - a little early | agak lebih awal | နည်းနည်းစောစော
    - 雪[ゆき] な ので、いつも より 早[はや]め に 家[いえ] を 出[で]た。: It was snowing, so I left home a little earlier than usual.
  全員:
    - everyone; all members | semua anggota | လူအားလုံး
    - 全員[ぜんいん] が 集[あつ]まったら、会議[かいぎ] を 始[はじ]めます。: We will start the meeting when everyone is here.
  指導:
    - guidance; coaching | bimbingan | လမ်းညွှန်သင်ကြားခြင်း
    - 先輩[せんぱい] が 包丁[ほうちょう] の 使[つか]い方[かた] を 指導[しどう]して くれた。: A senior coached me in how to use the knife.
  事情:
    - circumstances | keadaan; alasan | အကြောင်းကိစ္စ
    - 家族[かぞく] の 事情[じじょう] で、仕事[しごと] を やめる こと に なりました。: I am leaving my job because of family circumstances.
  気づく:
    - to notice | menyadari | သတိထားမိသည်
    - 電車[でんしゃ] を 降[お]りて から、忘[わす]れ物[もの] に 気[き]づいた。: After getting off the train, I noticed that I had left something behind.
  とりあえず:
    - for now; to start with | untuk sementara | လောလောဆယ်
    - 場所[ばしょ] が 決[き]まる まで、とりあえず ここ に 置[お]いて ください。: Put it here for now, until we decide on a place.
  勤務:
    - being on duty; working | dinas; bertugas | တာဝန်ထမ်းဆောင်ခြင်း
    - 勤務[きんむ] 時間[じかん] は 九時[くじ] から 六時[ろくじ] まで です。: Working hours are from nine to six.
  責任:
    - responsibility | tanggung jawab | တာဝန်
    - 自分[じぶん] の 仕事[しごと] には 最後[さいご] まで 責任[せきにん] を 持[も]ちます。: I take responsibility for my work right to the end.
  歓迎:
    - welcome | sambutan | ကြိုဆိုခြင်း
    - 新[あたら]しい 社員[しゃいん] を 歓迎[かんげい]する パーティー を 開[ひら]いた。: We held a party to welcome the new employees.
  取り組む:
    - to tackle | menggarap; menangani | ကြိုးပမ်းဆောင်ရွက်သည်
    - 会社[かいしゃ] は ごみ の 問題[もんだい] に 取[と]り組[く]んで いる。: The company is tackling the problem of waste.
  相変わらず:
    - as ever | seperti biasa; masih saja | အရင်အတိုင်းပဲ
    - 一年[いちねん] 前[まえ] と 同[おな]じ で、兄[あに] は 相変[あいか]わらず 忙[いそが]しい。: Just like a year ago, my brother is as busy as ever.
  出勤:
    - going in to work | masuk kerja | အလုပ်တက်ခြင်း
    - 明日[あした] は 朝[あさ] 七時[しちじ] に 出勤[しゅっきん]して ください。: Please come in to work at seven tomorrow morning.
  役割:
    - role | peran | အခန်းကဏ္ဍ
    - 作業[さぎょう] の 前[まえ] に、誰[だれ] が 何[なに] を する か 役割[やくわり] を 決[き]めた。: Before the job we decided on roles, who would do what.
  帰宅:
    - returning home | pulang ke rumah | အိမ်ပြန်ခြင်း
    - 残業[ざんぎょう] で、帰宅[きたく] が 十時[じゅうじ] を 過[す]ぎた。: With overtime, it was past ten when I got home.
  仕上げる:
    - to finish off | merampungkan | အချောသတ်သည်
    - この 資料[しりょう] は 昼[ひる] までに 仕上[しあ]げます。: I will finish off this document by noon.
  常に:
    - at all times | senantiasa | အစဉ်အမြဲ
    - 工場[こうじょう] の 中[なか] では 常[つね]に 帽子[ぼうし] を かぶって ください。: Wear your cap at all times inside the factory.
  通勤:
    - commuting | pergi-pulang kerja | အလုပ်သွားအလုပ်ပြန်
    - 毎日[まいにち] 自転車[じてんしゃ] で 通勤[つうきん]して います。: I commute by bicycle every day.
  事務:
    - office work | pekerjaan administrasi | ရုံးလုပ်ငန်း
    - 妹[いもうと] は 病院[びょういん] で 書類[しょるい] を 作[つく]る 事務[じむ] の 仕事[しごと] を して いる。: My sister does office work at a hospital, preparing documents.
  支店:
    - branch office | kantor cabang | ဆိုင်ခွဲ; ရုံးခွဲ
    - この 銀行[ぎんこう] は ジャカルタ にも 支店[してん] が ある。: This bank has a branch in Jakarta too.
  加わる:
    - to join in | bergabung | ဝင်ရောက်ပူးပေါင်းသည်
    - 新人[しんじん] が 二人[ふたり] 加[くわ]わって、職場[しょくば] が にぎやか に なった。: Two newcomers joined us, and the workplace got livelier.
  次々:
    - one after another | silih berganti | တစ်ခုပြီးတစ်ခု
    - 電話[でんわ] が 次々[つぎつぎ] に かかって きて、休[やす]めない。: Calls come in one after another, and I can't take a break.
  早退:
    - leaving early | pulang lebih awal | စောပြန်ခြင်း
    - 熱[ねつ] が 出[で]た ので、三時[さんじ] に 早退[そうたい]した。: I got a fever and left early, at three.
  整理:
    - putting in order | penataan | စီစဉ်သိမ်းဆည်းခြင်း
    - 引[ひ]き出[だ]し の 中[なか] の 書類[しょるい] を 整理[せいり]した。: I put the papers in the drawer in order.
  任せる:
    - to entrust | memercayakan | လွှဲအပ်သည်
    - 料理[りょうり] なら 私[わたし] に 任[まか]せて ください。: If it's cooking, leave it to me.
  間に合わせる:
    - to get ready in time | menyelesaikan tepat waktu | အချိန်မီအောင် လုပ်သည်
    - 残業[ざんぎょう]して、資料[しりょう] を 会議[かいぎ] に 間[ま]に合[あ]わせた。: I worked late and got the papers ready in time for the meeting.
  一応:
    - just in case; after a fashion | untuk jaga-jaga; sekadarnya | စိတ်ချရအောင်; အကြမ်းအားဖြင့်
    - 大丈夫[だいじょうぶ] だ と 思[おも]います が、一応[いちおう] 確認[かくにん]して ください。: I think it's fine, but please check just in case.
kanji:
  的:
    - target | sasaran | ပစ်မှတ်
    - Use a <ladle> to splash a <white> spot of paint on the wall. That is your <target>.
  部:
    - section | bagian | အပိုင်း; ဌာန
    - Heralds <stand> with open <mouth> all over the <town>, each shouting to his own <section>.
  調:
    - investigate; tune | menyelidiki; nada | စစ်ဆေး; ညှိ
    - The detective makes a <circuit> of the village, collecting everyone's <words>, to <investigate>.
  指:
    - finger | jari | လက်ချောင်း
    - To show you the <gist> of the page, the teacher's <hand> puts out one <finger>.
  常:
    - usual | biasa | ပုံမှန်
    - A cook held in <esteem> ties a <cloth> over his <mouth> every day, as <usual>.
  全:
    - whole | seluruh | အားလုံး
    - One <person> spreads his arms over the <king>, and so shelters the <whole> country.
  務:
    - task | pekerjaan | အလုပ်တာဝန်
    - With a <spear> in one hand and a <cane> in the other, the guard puts all his <power> into his <task>.
  組:
    - group; assemble | kelompok; menyusun | အုပ်စု; ဖွဲ့စည်း
    - Take a <thread>, and <moreover> another and another, and braid them into one <group>.
  相:
    - mutual | saling | အပြန်အလှန်
    - You peep round a <tree> and meet another <eye> peeping back. The surprise is <mutual>.
  役:
    - role | peran | အခန်းကဏ္ဍ
    - In the play you take one <step> forward and wave a <club>. That is your whole <role>.
  加:
    - add | menambah | ပေါင်းထည့်
    - When muscle <power> will not shift the cart, a shout from your <mouth> is the thing to <add>.
  次:
    - next | berikutnya | နောက်တစ်ခု
    - This shop has a <lack> of <ice>, so try the <next>.
grammar:
  sasete-itadaku:
    means: do with your permission (humble) | mohon izin untuk melakukan | ခွင့်ပြုချက်နဲ့ လုပ်ပါရစေ
    formation: causative て form + いただく
    explain: This humbly describes your own action as something that the listener allows. させて いただけません か asks for permission, while させて いただきます announces the action. Keep it for things that really need the other person's consent.
    mistake:
      wrong: 頭[あたま] が 痛[いた]い ので、私[わたし] は 帰[かえ]って いただけません か。
      right: 頭[あたま] が 痛[いた]い ので、帰[かえ]らせて いただけません か。
      why: Without the causative, you are asking the listener to go home.
    neighbour:
      〜て いただく: With て いただく the other person acts. With させて いただく you do.
    examples:
      - 明日[あした] は <休[やす]ませて いただけません> か。: Could I possibly take tomorrow off?
      - この パソコン を <使[つか]わせて いただきます>。: With your permission, I'll use this computer.
      - 先週[せんしゅう]、研修[けんしゅう] に <参加[さんか]させて いただきました>。: Last week I had the privilege of joining the training.
    exercises:
      - choose:
          その 仕事[しごと] は、私[わたし] に <やらせて> いただけません か。: Would you let me do that job?
        wrong:
          やって: やって いただく asks the listener to do it.
          やられて: The passive does not ask for permission.
      - choose:
          少[すこ]し <考[かんが]えさせて> いただきたい んです が。: I'd like you to let me think about it.
        wrong:
          考[かんが]えて: This would ask the listener to think.
          考[かんが]えられて: The pattern needs the causative.
      - type:
          写真[しゃしん] を <撮[と]らせて> いただけません か。: Might I be allowed to take a photo?
        from: 撮[と]る
        why: You take the photo, so use the causative て form.
      - spot:
          今日[きょう] は 早[はや]く 帰[かえ]らせて <いただきます>。: With your permission, I'll go home early today.
        error: さしあげます
        why: You receive the permission, so the verb is いただく.
  wake-ni-wa-ikanai:
    means: cannot very well; it would not be right to | tidak mungkin (karena kewajiban) | လုပ်လို့ မဖြစ်ဘူး
    forms: いかない いきません
    formation: dictionary form or ない form + わけ には いかない
    explain: You are able to do the thing, but duty or common sense stops you. After a ない form it means that you have to do it.
    mistake:
      wrong: 私[わたし] は 泳[およ]ぎ方[かた] を 知[し]らない ので、泳[およ]げる わけ には いきません。
      right: 私[わたし] は 泳[およ]ぎ方[かた] を 知[し]らない ので、泳[およ]げません。
      why: Plain inability takes the potential negative, and わけ には いかない never follows a potential verb.
    neighbour:
      〜こと が できない: できない covers any inability. わけ には いかない is about duty and conscience.
    examples:
      - 大事[だいじ] な 会議[かいぎ] が ある ので、休[やす]む <わけ には いかない>。: There is an important meeting, so I can't very well take the day off.
      - 車[くるま] で 来[き]た から、お酒[さけ] を 飲[の]む <わけ には いきません>。: I came by car, so I really can't drink.
      - 約束[やくそく]した から、行[い]かない <わけ には いかない>。: I promised, so I have to go.
    exercises:
      - choose:
          借[か]りた 物[もの] だ から、<捨[す]てる> わけ には いかない。: It's borrowed, so I can't very well throw it away.
        wrong:
          捨[す]てない: This would mean that you have to throw it away.
          捨[す]てた: The た form does not come before this pattern.
      - choose:
          仲間[なかま] が 働[はたら]いて いる のに、先[さき]に 帰[かえ]る <わけ> には いかない。: I can't go home first while my teammates are working.
        wrong:
          はず: はず expresses expectation and does not take には いかない.
          つもり: つもり states an intention and does not take には いかない.
      - type:
          社長[しゃちょう] に 頼[たの]まれた から、<やらない> わけ には いかない。: The president asked me, so I have to do it.
        from: やる
        why: The ない form makes a double negative that means "must".
      - order:
          <ここ で / あきらめる / わけ には / いかない>。: I can't give up now.
  beki:
    means: should; ought to | seharusnya | သင့်တယ်
    formation: dictionary form + べき だ (する → する べき or す べき); negative べき ではない
    explain: べき says that something is the right thing to do. It is a strong opinion, so avoid aiming it at a superior. べき だった regrets what was not done.
    mistake:
      wrong: うそ を 言[い]わない べき だ。
      right: うそ を 言[い]う べき ではない。
      why: The negative goes on べき, not on the verb.
    neighbour:
      〜た ほう が いい: ほう が いい is practical advice. べき is about what is right.
    examples:
      - ミス を したら、すぐ 上司[じょうし] に 報告[ほうこく]する <べき だ>。: If you make a mistake, you should tell your boss at once.
      - 職場[しょくば] で 人[ひと] の うわさ を する <べき ではない>。: You shouldn't gossip about people at work.
      - もっと 早[はや]く 相談[そうだん]する <べき でした>。: I should have asked for advice sooner.
    exercises:
      - choose:
          約束[やくそく] は <守[まも]る> べき だ。: You ought to keep your promises.
        wrong:
          守[まも]った: べき follows the dictionary form.
          守[まも]り: べき does not join the stem.
      - choose:
          悪[わる]い の は 君[きみ] だ。君[きみ] が 謝[あやま]る <べき> だ。: You are the one at fault. You ought to apologise.
        wrong:
          せい: せい names a cause to blame.
          ばかり: ばかり means "nothing but".
      - order:
          人[ひと] の 手紙[てがみ] を <勝手[かって] に / 読[よ]む / べき / ではない>。: You shouldn't read other people's letters without asking.
      - type:
          サイン する 前[まえ] に、よく <確[たし]かめる> べき だった。: I should have checked carefully before signing.
        from: 確[たし]かめます
        why: The verb stays in the dictionary form, and だった carries the past.
  naosu-redo:
    means: do over again | mengulang; mengerjakan ulang | အစကနေ ပြန်လုပ်
    formation: ます stem + 直[なお]す
    explain: Added to a verb stem, 直[なお]す means doing something again to get a better result. The new verb conjugates like 話[はな]す.
    mistake:
      wrong: 字[じ] が 汚[きたな]い ので、書[か]く 直[なお]します。
      right: 字[じ] が 汚[きたな]い ので、書[か]き 直[なお]します。
      why: 直[なお]す joins the ます stem.
    neighbour:
      繰[く]り返[かえ]す: 繰[く]り返[かえ]す repeats the same thing. 〜直[なお]す replaces a poor attempt with a better one.
    examples:
      - 名前[なまえ] を 間違[まちが]えた ので、書[か]き <直[なお]しました>。: I got the name wrong, so I rewrote it.
      - もう 一度[いちど]、最初[さいしょ] から やり <直[なお]そう>。: Let's do it over from the beginning.
      - やめる 前[まえ] に、考[かんが]え <直[なお]して> くれません か。: Won't you think again before you quit?
    exercises:
      - choose:
          汚[よご]れ が 残[のこ]って いる から、<洗[あら]い> 直[なお]して。: There is still some dirt, so wash it again.
        wrong:
          洗[あら]う: 直[なお]す does not follow the dictionary form.
          洗[あら]った: 直[なお]す does not follow the た form.
      - choose:
          味[あじ] が 変[へん] だった ので、スープ を 作[つく]り <直[なお]した>。: The soup tasted odd, so I made it over again.
        wrong:
          続[つづ]けた: 続[つづ]ける means keeping on, not starting again.
          すぎた: すぎる means making too much.
      - type:
          送[おく]る 前[まえ] に、メール を <読[よ]み> 直[なお]します。: I reread an email before I send it.
        from: 読[よ]む
        why: Use the stem before 直[なお]す.
      - spot:
          箱[はこ] に 入[はい]らない ので、荷物[にもつ] を 詰[つ]め <直[なお]した>。: It wouldn't fit in the box, so I repacked.
        error: 直[なお]った
        why: You redo the action yourself, so use the transitive 直[なお]す.
  to-iu-no-wa:
    means: the word … means | yang dimaksud dengan … adalah | ဆိုတာက
    formation: word + という の は + explanation + の こと だ or という 意味[いみ] だ
    explain: という の は holds up a word to explain it, or to ask what it means. The explanation usually ends in こと です or という 意味[いみ] です. In writing it becomes とは, and in casual speech って.
    mistake:
      wrong: 「早退[そうたい]」 という は、早[はや]く 帰[かえ]る こと です。
      right: 「早退[そうたい]」 という の は、早[はや]く 帰[かえ]る こと です。
      why: の is needed to turn the phrase into a topic.
    neighbour:
      〜という 〜: という before a noun gives its name. という の は asks for or gives a definition.
    examples:
      - 「欠勤[けっきん]」 <という の は>、仕事[しごと] を 休[やす]む こと です。: The word kekkin means being absent from work.
      - すみません、「シフト」 <という の は> 何[なん] です か。: Excuse me, what does shifuto mean?
      - 「早[はや]め に」 <という の は>、何時[なんじ] ごろ の こと でしょう か。: By "a little early", about what time do you mean?
    exercises:
      - choose:
          「上司[じょうし]」 <という の は>、職場[しょくば] で 自分[じぶん] より 上[うえ] の 人[ひと] の こと だ。: The word jōshi means someone above you at work.
        wrong:
          に とって: に とって gives a viewpoint.
          の わりに: の わりに means "considering".
      - choose:
          「徒歩[とほ]」 という の は、歩[ある]いて 行[い]く <こと> です。: The word toho means going on foot.
        wrong:
          ところ: ところ です means being about to do it.
          つもり: つもり です states a plan.
      - order:
          <「パソコン」 / という / の は / 何[なん] の / こと です か>。: What does pasokon refer to?
      - spot:
          「なお」 という <の> は、どんな 意味[いみ] です か。: What does the word nao mean?
        error: に
        why: という needs の before は.
passages:
  report-mistakes:
    title: What I learnt from a mistake | Pelajaran dari sebuah kesalahan | အမှားကနေ သင်ယူခဲ့ရတာ
    lines:
      - ¶ 先月[せんげつ]、僕[ぼく] は 初[はじ]めて 新人[しんじん] の 指導[しどう] を 任[まか]された。: Last month I was put in charge of coaching a newcomer for the first time.
      - 彼[かれ] は 器用[きよう] で、何[なに] を 説明[せつめい]して も 「はい」 と 答[こた]える ので、研修[けんしゅう] は 順調[じゅんちょう] だ と 思[おも]って いた。: He was good with his hands and answered "yes" to whatever I explained, so I thought that the training was going well.
      - ¶ ある 日[ひ]、彼[かれ] が 弁当[べんとう] の 箱[はこ] に 違[ちが]う 日付[ひづけ] を 貼[は]って いる の に 気[き]づいた。: One day I noticed that he was sticking the wrong date on the lunch boxes.
      - そのまま 店[みせ] に 送[おく]る わけ には いかない。: We could not very well send them to the shops like that.
      - 同僚[どうりょう] 全員[ぜんいん] で 二百個[にひゃっこ] を 貼[は]り 直[なお]して、やっと 出発[しゅっぱつ] の 時間[じかん] に 間[ま]に合[あ]わせた。: All of us relabelled two hundred boxes and only just had them ready in time to leave.
      - ¶ 後[あと] で 事情[じじょう] を 聞[き]く と、彼[かれ] は 僕[ぼく] の 指示[しじ] が 分[わ]からなかった が、忙[いそが]しそう で 質問[しつもん]できなかった と 言[い]った。: When I asked him about it later, he said that he hadn't understood my instructions, but I had looked too busy for him to ask.
      - 上司[じょうし] の 石川[いしかわ] さん は 彼[かれ] を 叱[しか]らず に、僕[ぼく] に 「教[おし]える 人[ひと] には、伝[つた]えた 後[あと] で 確[たし]かめる 責任[せきにん] が ある」 と 言[い]った。: My boss, Mr Ishikawa, did not scold him, but told me, "A teacher has a responsibility to check after explaining."
      - 僕[ぼく] も 新人[しんじん] の 頃[ころ] は 同[おな]じ だった の だ から、もっと 早[はや]く 気[き]づく べき だった。: I was the same when I was new, so I should have noticed sooner.
      - ¶ 今[いま] は 説明[せつめい] の 後[あと] で、「分[わ]かった？」 と 聞[き]く 代[か]わり に、目[め] の 前[まえ] で 一度[いちど] やって もらう ように して いる。: Now, instead of asking "Got it?" after explaining, I have him do it once in front of me.
      - 最近[さいきん] は、彼[かれ] の ほう から 積極的[せっきょくてき] に 質問[しつもん]して くれる。: These days he comes to me with questions of his own accord.
    questions:
      - ask: 新人[しんじん] が ミス を した の は なぜ です か。
        right: 指示[しじ] が 分[わ]からない まま 作業[さぎょう]した から
        wrong:
          - 出発[しゅっぱつ] の 時間[じかん] が 近[ちか]くて 急[いそ]いだ から
          - 細[こま]かい 作業[さぎょう] が 苦手[にがて] だった から
          - 研修[けんしゅう] を サボって いた から
        evidence: 6
      - ask: 「同[おな]じ だった」 とは、どんな こと です か。
        right: 分[わ]からなくて も 質問[しつもん]できなかった こと
        wrong:
          - 弁当[べんとう] を 二百個[にひゃっこ] 作[つく]った こと
          - 上司[じょうし] に よく 叱[しか]られた こと
          - 教[おし]える の が 下手[へた] だった こと
        evidence: 8
      - ask: この 人[ひと] は 今[いま]、説明[せつめい] の 後[あと] で 何[なに] を して います か。
        right: 新人[しんじん] が 実際[じっさい] に やる の を 見[み]る
        wrong:
          - 分[わ]かった かどうか 新人[しんじん] に 聞[き]く
          - 同[おな]じ 説明[せつめい] を もう 一度[いちど] 繰[く]り返[かえ]す
          - 上司[じょうし] に 確[たし]かめて もらう
        evidence: 9
dialogues:
  time-off:
    title: Asking for leave | Meminta cuti | ခွင့်တောင်းခြင်း
    scene: factory
    lines:
      - (woman) 石川[いしかわ] さん、今[いま] よろしい です か。来月[らいげつ] の 十日[とおか] から 三日[みっか]、休暇[きゅうか] を 取[と]らせて いただきたい んです が。: Mr Ishikawa, is now a good time? I'd like to take three days' leave from the tenth of next month.
      - (ishikawa) 十日[とおか] から か。その 週[しゅう] は 忙[いそが]しい なあ。何[なに]か 事情[じじょう] が ある の？: From the tenth? That's a busy week. Is there a particular reason?
      - (woman) 国[くに] から 両親[りょうしん] が 来[く]る んです。日本語[にほんご] が 話[はな]せない ので、二人[ふたり] だけ に する わけ には いかなくて。: My parents are coming from home. They don't speak Japanese, so I can't very well leave them on their own.
      - (ishikawa) それ は そう だ な。でも、十日[とおか] は 新人[しんじん] の 研修[けんしゅう] が ある だろう。: True enough. But there's the newcomers' training on the tenth, isn't there?
      - (woman) はい。それ は ミン さん が 引[ひ]き受[う]けて くれました。: Yes. Min has agreed to take that on.
      - (ishikawa) 準備[じゅんび] が いい ね。じゃあ、シフト は 私[わたし] が 作[つく]り 直[なお]す から、今日[きょう] 帰[かえ]る までに 届[とど]け を 出[だ]して。: You're well prepared. Then I'll redo the shifts, so hand in the leave form before you go home today.
      - (woman) ありがとうございます。あの、締[し]め切[き]り は 金曜日[きんようび] では？: Thank you. Um, isn't the deadline Friday?
      - (ishikawa) 明日[あした] から 私[わたし] が 休暇[きゅうか] な んだ。魚[さかな] が 待[ま]って いる から ね。: I'm on leave myself from tomorrow. The fish are waiting.
    questions:
      - ask: 女[おんな]の人[ひと] は どうして 休[やす]みたい の です か。
        right: 日本[にほん] に 来[く]る 両親[りょうしん] と 一緒[いっしょ]に いる ため
        wrong:
          - 国[くに] に いる 両親[りょうしん] に 会[あ]い に 帰[かえ]る ため
          - 日本語[にほんご] の 研修[けんしゅう] を 受[う]ける ため
          - 同僚[どうりょう] と 釣[つ]り に 行[い]く ため
        evidence: 3
      - ask: 女[おんな]の人[ひと] は 今日[きょう]、何[なに] を しなければ なりません か。
        right: 休暇[きゅうか] の 届[とど]け を 出[だ]す
        wrong:
          - 来月[らいげつ] の シフト を 作[つく]る
          - ミン さん に 研修[けんしゅう] を 頼[たの]む
          - 新人[しんじん] の 研修[けんしゅう] を する
        evidence: 6
checked: 後[あと] 一[いっ]か月[げつ] 何[なん] 九時[くじ] 七時[しちじ] 二百個[にひゃっこ]
